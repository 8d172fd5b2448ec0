import { buildStops } from '@rafaga/domain';
import { screen } from '@testing-library/react-native';
import { RideFormScreen } from '../../../src/screens/organiser/RideFormScreen.js';
import { buildRide, createSubscription, renderScreen } from './index.js';

export const STOPS = [
  { lat: 37.6, lng: -5.82, label: 'Cantillana' },
  { lat: 37.93, lng: -5.76, label: 'Cazalla' },
];

/** Renders the form of a ride that I organise. `paramName` is `rideId` or `repeatRideId`. */
export async function renderRideForm(
  paramName,
  { rideFields, organiserApi = {}, ...options } = {},
) {
  const { stops = STOPS } = rideFields ?? {};
  const ride = buildRide({ organiserId: 'lucia', stops, ...rideFields });
  const rides = {
    subscribeToRide: createSubscription(ride),
    subscribeToStops: createSubscription(buildStops({ rideId: ride.id, stops })),
  };
  const result = await renderScreen(RideFormScreen, {
    params: { [paramName]: ride.id },
    api: { rides, organiser: organiserApi },
    ...options,
  });
  await screen.findByLabelText('Title');
  return { ...result, ride };
}
