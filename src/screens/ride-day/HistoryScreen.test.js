import { fireEvent, screen } from '@testing-library/react-native';
import { buildRide, renderScreen } from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { HistoryScreen } from './HistoryScreen.js';

const ronda = buildRide({
  id: 'ronda',
  title: 'Curvas a Ronda',
  km: 168,
  status: 'finished',
  startsAt: Date.parse('2027-01-03T08:00Z'),
});
const cazorla = buildRide({
  id: 'cazorla',
  title: 'Cazorla',
  status: 'finished',
  startsAt: Date.parse('2026-12-06T08:00Z'),
});

const renderHistory = (fetchHistoryPage) =>
  renderScreen(HistoryScreen, { api: { rideDay: { fetchHistoryPage } } });

test('lists each ride with its km under its month', async () => {
  await renderHistory(async () => ({ rides: [ronda], nextCursor: null }));
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('168 km')).toBeOnTheScreen();
});

test('a row opens its ride', async () => {
  const { onNavigate } = await renderHistory(async () => ({ rides: [ronda], nextCursor: null }));
  fireEvent.press(await screen.findByText('Curvas a Ronda'));
  expect(onNavigate).toHaveBeenCalledWith('RideDetail', { rideId: 'ronda' });
});

test('the end of the list loads the next page', async () => {
  await renderHistory(async (_, { cursor }) =>
    cursor
      ? { rides: [cazorla], nextCursor: null }
      : { rides: [ronda], nextCursor: { id: 'ronda', at: 1 } },
  );
  fireEvent(await screen.findByText('Curvas a Ronda'), 'endReached');
  expect(await screen.findByText('Cazorla')).toBeOnTheScreen();
});

test('a page that fails keeps the loaded rides and offers a retry', async () => {
  await renderHistory(async (_, { cursor }) => {
    if (cursor) throw new ApiError('network');
    return { rides: [ronda], nextCursor: { id: 'ronda', at: 1 } };
  });
  fireEvent(await screen.findByText('Curvas a Ronda'), 'endReached');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText('Curvas a Ronda')).toBeOnTheScreen();
});

test('an empty history invites the rider to find a ride', async () => {
  await renderHistory(async () => ({ rides: [], nextCursor: null }));
  expect(await screen.findByRole('button', { name: 'Find a ride' })).toBeOnTheScreen();
});

test('a failed request is not shown as an empty history', async () => {
  await renderHistory(() => Promise.reject(new ApiError('server-error')));
  expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
});
