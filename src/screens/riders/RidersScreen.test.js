import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getPointNorthOf, SEVILLA } from '../../../test/support/records.js';
import {
  buildMotorcycle,
  buildProfile,
  createSubscription,
  flushUpdates,
  renderScreen,
  setOffline,
} from '../../../test/support/screen/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { RidersScreen } from './RidersScreen.js';

const paco = buildProfile({ id: 'paco', displayName: 'Paco Ruiz', level: 9, sharedRideCount: 6 });
const dani = buildProfile({
  id: 'dani',
  displayName: 'Dani Luque',
  garagePoint: getPointNorthOf(SEVILLA, 20),
  primaryMotorcycle: buildMotorcycle(),
});

const buildPage = (riders, fields) => ({ riders, nextCursor: null, isTruncated: false, ...fields });
const getRiderRows = () => screen.queryAllByRole('button', { name: /, Level \d+, / });

async function renderRiders({
  coRiders = [],
  riders = [],
  fetchRiderPage,
  ridersApi,
  ...options
} = {}) {
  const result = await renderScreen(RidersScreen, {
    garagePoint: SEVILLA,
    api: {
      riders: { fetchCoRiders: jest.fn().mockResolvedValue(coRiders), ...ridersApi },
      nearby: { fetchRiderPage: fetchRiderPage ?? jest.fn().mockResolvedValue(buildPage(riders)) },
    },
    ...options,
  });
  // FlashList sets state one frame after it first lays out rows.
  await flushUpdates();
  return result;
}

test('lists co-riders with shared rides, then nearby riders with a rounded distance', async () => {
  await renderRiders({ coRiders: [paco], riders: [dani, paco] });
  await screen.findByText('Garage nearby');

  const [firstRow, secondRow] = getRiderRows();
  expect(firstRow).toHaveAccessibleName('Paco Ruiz, Level 9, 6 rides together');
  expect(secondRow).toHaveAccessibleName('Dani Luque, Level 1, About 20 km · MT-07');
});

test('omits me and a rider who has blocked me', async () => {
  const ridersApi = { subscribeToIncomingBlocks: createSubscription([{ blockerId: 'dani' }]) };
  await renderRiders({ riders: [buildProfile(), dani], ridersApi });

  expect(await screen.findByText('No riders nearby yet')).toBeOnTheScreen();
});

test('loads the next page when the first has nobody to show', async () => {
  const fetchRiderPage = jest.fn(async ({ cursor }) =>
    cursor ? buildPage([dani]) : buildPage([buildProfile()], { nextCursor: { step: 2 } }),
  );
  await renderRiders({ fetchRiderPage });

  expect(await screen.findByText('Dani Luque')).toBeOnTheScreen();
});

test('See all expands a long list of co-riders', async () => {
  const coRiders = Array.from({ length: 6 }, (_, index) => ({ ...paco, id: `rider-${index}` }));
  await renderRiders({ coRiders });
  const expandButton = await screen.findByRole('button', { name: 'See all' });
  expect(getRiderRows()).toHaveLength(3);

  await userEvent.press(expandButton);

  expect(getRiderRows()).toHaveLength(6);
});

test('a row opens the rider’s profile', async () => {
  const { onNavigate } = await renderRiders({ riders: [dani] });

  await userEvent.press(await screen.findByText('Dani Luque'));

  expect(onNavigate).toHaveBeenCalledWith('RiderProfile', {
    profileId: 'dani',
    displayName: 'Dani Luque',
  });
});

test('a typed name is searched in all of Spain', async () => {
  const { api } = await renderRiders();

  await userEvent.paste(screen.getByLabelText('Search by name'), 'MUÑOZ José');
  await screen.findByText('No riders found');

  expect(api.nearby.fetchRiderPage).toHaveBeenLastCalledWith(
    expect.objectContaining({ nameWords: ['jose', 'munoz'], radiusKm: null }),
  );
});

test('a truncated search asks for more of the name', async () => {
  await renderRiders({
    fetchRiderPage: async ({ radiusKm }) => buildPage([dani], { isTruncated: radiusKm === null }),
  });

  await userEvent.paste(screen.getByLabelText('Search by name'), 'da');

  expect(await screen.findByText(/Type more of the name/)).toBeOnTheScreen();
});

test('an incomplete search omits a cached co-rider who is now hidden', async () => {
  const pablo = { ...paco, id: 'pablo', displayName: 'Pablo Mora' };
  await renderRiders({
    coRiders: [paco, pablo],
    fetchRiderPage: async ({ radiusKm }) => buildPage([], { isTruncated: radiusKm === null }),
    ridersApi: { fetchVisibleProfileIds: async () => ['pablo'] },
  });

  await userEvent.paste(screen.getByLabelText('Search by name'), 'pa');
  await screen.findByText(/Type more of the name/);

  await waitFor(() => expect(screen.queryByText('Paco Ruiz')).not.toBeOnTheScreen());
  expect(screen.getByText('Pablo Mora')).toBeOnTheScreen();
});

test('the empty state widens the distance', async () => {
  await renderRiders({
    fetchRiderPage: async ({ radiusKm }) => buildPage(radiusKm === 50 ? [dani] : []),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Look within 50 km' }));

  expect(await screen.findByText('Dani Luque')).toBeOnTheScreen();
});

test('a row says why it matches a type other than its main motorcycle’s', async () => {
  await renderRiders({ riders: [dani] });

  await userEvent.press(screen.getByRole('button', { name: 'Motorcycle type' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Trail' }));

  expect(await screen.findByText('About 20 km · Also rides Trail')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const fetchRiderPage = jest.fn().mockRejectedValue(new ApiError('server-error'));
  await renderRiders({ fetchRiderPage });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  fetchRiderPage.mockResolvedValue(buildPage([dani]));

  await userEvent.press(retryButton);

  expect(await screen.findByText('Dani Luque')).toBeOnTheScreen();
});

test('offline with no stored list, it does not claim that nobody is nearby', async () => {
  await renderRiders({ fetchRiderPage: jest.fn().mockRejectedValue(new ApiError('network')) });
  await setOffline(true);

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByText('No riders nearby yet')).toBeNull();
});

test('the sections are named in Spanish', async () => {
  await renderRiders({ coRiders: [paco], language: 'es' });

  expect(await screen.findByText('Has rodado con')).toBeOnTheScreen();
});
