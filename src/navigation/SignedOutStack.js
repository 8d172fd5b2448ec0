import { LegalScreen } from '../screens/account/LegalScreen.js';
import { CodeScreen } from '../screens/sign-in/CodeScreen.js';
import { EmailScreen } from '../screens/sign-in/EmailScreen.js';
import { SCREEN_OPTIONS, Stack } from './stackOptions.js';

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
