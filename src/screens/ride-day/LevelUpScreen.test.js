import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/support/screen/index.js';
import { buildAward } from '../../../test/support/screen/rideDay.js';
import { LevelUpScreen } from './LevelUpScreen.js';

const params = { award: buildAward({ km: 168, earnedPoints: 178, totalPoints: 178 }) };

test.each(['Rodaje', '+10', '+168', '1 week', '178 points', '222 to level 3'])(
  'shows %s',
  async (text) => {
    await renderScreen(LevelUpScreen, { params });
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('returns to the screen that it interrupted', async () => {
  const { getRouteName } = await renderScreen(LevelUpScreen, { params });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(getRouteName()).toBe('Previous');
});
