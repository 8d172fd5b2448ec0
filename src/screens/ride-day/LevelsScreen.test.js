import { screen } from '@testing-library/react-native';
import { buildProfile, renderScreen } from '../../../test/support/screen/index.js';
import { LevelsScreen } from './LevelsScreen.js';

const renderLevels = (fields, options) =>
  renderScreen(LevelsScreen, { profile: buildProfile(fields), ...options });

test('says how many points the next level needs', async () => {
  await renderLevels({ points: 1840 });
  expect(screen.getByText('660 points to Ruta')).toBeOnTheScreen();
});

test('marks the levels below mine as reached', async () => {
  await renderLevels({ points: 1840 });
  expect(screen.getAllByRole('img', { name: 'Reached' })).toHaveLength(4);
});

test('the top level has no next one', async () => {
  await renderLevels({ points: 19600 });
  expect(screen.getByText('Top level reached')).toBeOnTheScreen();
});

test('a lapsed streak is not shown', async () => {
  await renderLevels({ streakWeeks: 42, lastCheckInWeek: '2020-W01' });
  expect(screen.queryByText('42')).toBeNull();
});

test('groups thousands as Spanish does', async () => {
  await renderLevels({}, { language: 'es' });
  expect(screen.getByText('19.600 puntos')).toBeOnTheScreen();
});
