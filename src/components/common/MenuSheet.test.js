import { screen, userEvent } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { renderScreen } from '../../../test/support/screen/index.js';
import { MenuSheet } from './MenuSheet.js';

// The library's mock keeps rendering a dismissed sheet, as a phone does during the exit animation.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

test('a double tap selects an item once', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const items = [{ label: 'Remove stop', icon: Trash, onPress }];
    return (
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Stop" items={items} />
    );
  }
  await renderScreen(Menu);

  await userEvent.press(screen.getByRole('button', { name: 'Remove stop' }));
  await userEvent.press(screen.getByRole('button', { name: 'Remove stop' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
