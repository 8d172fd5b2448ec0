import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { renderScreen } from '../../../test/support/screen/index.js';
import { requestConfirmation } from '../../store/dialogStore.js';
import { navigateTo } from '../../store/navigationRef.js';
import { Avatar } from './Avatar.js';
import { Sheet } from './Sheet.js';
import { SwitchRow } from './SwitchRow.js';
import { TextField } from './TextField.js';

test('a sheet closes when another screen covers its own', async () => {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet isOpen title="Origin" onClose={onClose} />, {
    routes: { RideDetail: () => null },
  });

  await act(async () => navigateTo('RideDetail'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a switch passes its label to the native view', async () => {
  await renderScreen(() => <SwitchRow label="Discoverable" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Discoverable')).toHaveProp('accessibilityLabel', 'Discoverable');
});

test("a field's error is announced to screen readers", async () => {
  await renderScreen(() => <TextField label="Name" error="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name.');
});

test('a dialog has no native exit animation, during which iOS would drop the next dialog', async () => {
  await renderScreen(() => null);

  await act(async () => {
    requestConfirmation({ title: 'Too far', confirmLabel: 'Try again' });
  });

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

test("an avatar's initials skip the particles of a name", async () => {
  await renderScreen(() => <Avatar name="María del Pilar Fernández" />);

  expect(screen.getByText('MP', { includeHiddenElements: true })).toBeOnTheScreen();
});
