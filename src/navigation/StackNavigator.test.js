import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { navigationRef } from '../store/navigationRef.js';
import { StackNavigator } from './StackNavigator.js';
import { Stack } from './stackOptions.js';

const EmptyScreen = () => null;

async function closePicker() {
  render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Form' }, { name: 'Picker' }] }}
    >
      <StackNavigator>
        <Stack.Screen name="Form" component={EmptyScreen} />
        <Stack.Screen name="Picker" component={EmptyScreen} />
      </StackNavigator>
    </NavigationContainer>,
  );
  await act(async () => navigationRef.goBack());
}

beforeEach(() => jest.useFakeTimers());

test('blocks touches when a screen closes', async () => {
  await closePicker();

  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
});

test('accepts touches again after the interval of a double tap', async () => {
  await closePicker();

  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(screen.queryByTestId('touch-blocker')).toBeNull();
});
