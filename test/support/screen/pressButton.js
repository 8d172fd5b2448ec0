import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates } from './renderScreen.js';

/** Presses the only button named `name` once it is shown, and flushes the resulting updates. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}
