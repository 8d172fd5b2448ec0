import { act, fireEvent, screen } from '@testing-library/react-native';
import { RidesScreen } from '../../../src/screens/rides/RidesScreen.js';
import { buildRide, createSubscription, flushUpdates, renderScreen } from './index.js';

export function buildListedRide(fields) {
  return buildRide({ distanceKm: 8, ...fields });
}

/** Presses the button that matches `name` twice, `intervalMs` apart on a fake clock. */
export async function pressButtonTwice(name, intervalMs) {
  const button = await screen.findByRole('button', { name });
  jest.useFakeTimers();
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  jest.useRealTimers();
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
