import { MotorcycleFormScreen } from '../screens/garage/MotorcycleFormScreen.js';
import { LocalitySearchScreen } from '../screens/onboarding/LocalitySearchScreen.js';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen.js';
import { PointPickerScreen } from '../screens/organiser/PointPickerScreen.js';
import { StackNavigator } from './StackNavigator.js';
import { FORM_OPTIONS, Stack } from './stackOptions.js';

export function OnboardingStack() {
  return (
    <StackNavigator>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Group screenOptions={FORM_OPTIONS}>
        <Stack.Screen name="LocalitySearch" component={LocalitySearchScreen} />
        <Stack.Screen name="PointPicker" component={PointPickerScreen} />
        <Stack.Screen name="MotorcycleForm" component={MotorcycleFormScreen} />
      </Stack.Group>
    </StackNavigator>
  );
}
