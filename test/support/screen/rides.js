import { screen, userEvent } from '@testing-library/react-native';
import { RidesScreen } from '../../../src/screens/rides/RidesScreen.js';
import { buildRide, createSubscription, flushUpdates, renderScreen } from './index.js';

export function buildListedRide(fields) {
  return buildRide({ distanceKm: 8, ...fields });
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

/** Renders the Rides tab, whose every search finds `rides`, for a rider who has joined none. */
export async function renderRides(rides, { api = {}, ...options } = {}) {
  const fetchRidePage = jest.fn().mockResolvedValue({ rides, nextCursor: null });
  const result = await renderScreen(RidesScreen, {
    ...options,
    api: {
      ...api,
      nearby: { fetchRidePage, ...api.nearby },
      rides: { subscribeToMyParticipations: createSubscription([]), ...api.rides },
    },
  });
  await flushUpdates();
  return result;
}
