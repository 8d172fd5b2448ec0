import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen.js';
import { LegalScreen } from '../screens/account/LegalScreen.js';
import { GarageScreen } from '../screens/garage/GarageScreen.js';
import { MotorcycleFormScreen } from '../screens/garage/MotorcycleFormScreen.js';
import { EditAvailabilityScreen } from '../screens/me/EditAvailabilityScreen.js';
import { EditProfileScreen } from '../screens/me/EditProfileScreen.js';
import { MyRidesScreen } from '../screens/me/MyRidesScreen.js';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen.js';
import { LocalitySearchScreen } from '../screens/onboarding/LocalitySearchScreen.js';
import { PointPickerScreen } from '../screens/organiser/PointPickerScreen.js';
import { RideFormScreen } from '../screens/organiser/RideFormScreen.js';
import { CheckInScreen } from '../screens/ride-day/CheckInScreen.js';
import { CheckInCodeScreen } from '../screens/ride-day/CheckInCodeScreen.js';
import { HistoryScreen } from '../screens/ride-day/HistoryScreen.js';
import { LevelUpScreen } from '../screens/ride-day/LevelUpScreen.js';
import { LevelsScreen } from '../screens/ride-day/LevelsScreen.js';
import { BlockedRidersScreen } from '../screens/riders/BlockedRidersScreen.js';
import { FollowsScreen } from '../screens/riders/FollowsScreen.js';
import { GuidePickerScreen } from '../screens/riders/GuidePickerScreen.js';
import { ReportScreen } from '../screens/riders/ReportScreen.js';
import { RiderProfileScreen } from '../screens/riders/RiderProfileScreen.js';
import { RideDetailScreen } from '../screens/rides/RideDetailScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { MainTabs } from './MainTabs.js';
import { StackNavigator } from './StackNavigator.js';
import { FORM_OPTIONS, getProfileId, getRideId, Stack } from './stackOptions.js';

export function SignedInStack() {
  return (
    <StackNavigator>
      <Stack.Screen name="MainTabs" component={MainTabs} />
      <Stack.Screen name="RideDetail" component={RideDetailScreen} getId={getRideId} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="CheckInCode" component={CheckInCodeScreen} />
      <Stack.Screen name="Levels" component={LevelsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Garage" component={GarageScreen} />
      <Stack.Screen name="MyRides" component={MyRidesScreen} />
      <Stack.Screen name="RiderProfile" component={RiderProfileScreen} getId={getProfileId} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedRiders" component={BlockedRidersScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="RideForm" component={RideFormScreen} />
        <Stack.Screen name="PointPicker" component={PointPickerScreen} />
        <Stack.Screen name="LocalitySearch" component={LocalitySearchScreen} />
        <Stack.Screen name="GuidePicker" component={GuidePickerScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="LevelUp" component={LevelUpScreen} />
        <Stack.Screen name="MotorcycleForm" component={MotorcycleFormScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="EditAvailability" component={EditAvailabilityScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
      </Stack.Group>
    </StackNavigator>
  );
}
