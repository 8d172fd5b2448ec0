import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BackgroundTasks } from '../components/shell/BackgroundTasks.js';
import { MeScreen } from '../screens/me/MeScreen.js';
import { RidersScreen } from '../screens/riders/RidersScreen.js';
import { RidesScreen } from '../screens/rides/RidesScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

/** Stays mounted below every signed-in screen, so it also hosts the background tasks. */
export function MainTabs() {
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Rides" component={RidesScreen} />
        <Tabs.Screen name="Riders" component={RidersScreen} />
        <Tabs.Screen name="Me" component={MeScreen} />
      </Tabs.Navigator>
      <BackgroundTasks />
    </>
  );
}
