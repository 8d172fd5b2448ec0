import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNotificationDelivery } from '../hooks/notifications/useNotificationDelivery.js';
import { useCheckInCodePrefetch } from '../hooks/ride-day/useCheckInCodePrefetch.js';
import { useProfileLanguageSync } from '../hooks/session/useProfileLanguageSync.js';
import { useLinkedRideNavigation } from '../hooks/session/useRideLinks.js';
import { MeScreen } from '../screens/me/MeScreen.js';
import { RidersScreen } from '../screens/riders/RidersScreen.js';
import { RidesScreen } from '../screens/rides/RidesScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

/** Stays mounted below every signed-in screen, so it also runs the session's background hooks. */
export function MainTabs() {
  useLinkedRideNavigation();
  useProfileLanguageSync();
  useNotificationDelivery();
  useCheckInCodePrefetch();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Rides" component={RidesScreen} />
      <Tabs.Screen name="Riders" component={RidersScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
