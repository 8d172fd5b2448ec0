import { LegalScreen } from '../screens/account/LegalScreen.js';
import { CodeScreen } from '../screens/sign-in/CodeScreen.js';
import { EmailScreen } from '../screens/sign-in/EmailScreen.js';
import { StackNavigator } from './StackNavigator.js';
import { Stack } from './stackOptions.js';

export function SignedOutStack() {
  return (
    <StackNavigator>
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </StackNavigator>
  );
}
