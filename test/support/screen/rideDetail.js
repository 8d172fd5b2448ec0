import { buildStops } from '@rafaga/domain';
import { RideDetailScreen } from '../../../src/screens/rides/RideDetailScreen.js';
import {
  buildMotorcycle,
  buildParticipation,
  buildProfile,
  buildRide,
  createSubscription,
  flushUpdates,
  getPointNorthOf,
  renderScreen,
  SEVILLA,
} from './index.js';

const stops = [{ ...getPointNorthOf(SEVILLA, 24), label: 'Cantillana' }];
export const me = buildProfile({ primaryMotorcycle: buildMotorcycle({ model: 'Africa Twin' }) });
export const marcos = buildProfile({ id: 'marcos', displayName: 'Marcos Vidal' });
export const rocio = buildProfile({
  id: 'rocio',
  displayName: 'Rocío Vega',
  primaryMotorcycle: buildMotorcycle(),
});

/** Renders a ride that the first of `riders` organises and all of them have joined. */
export async function renderDetail({ riders = [marcos], blockedIds = [], ...rideFields } = {}) {
  const [organiser] = riders;
  const ride = buildRide({
    stops,
    organiserId: organiser.id,
    organiserName: organiser.displayName,
    participantCount: riders.length,
    ...rideFields,
  });
  const participations = riders.map((rider) => buildParticipation(ride, rider));
  const myParticipations = participations.filter(({ profileId }) => profileId === me.id);
  const rides = {
    subscribeToRide: createSubscription(ride),
    subscribeToStops: createSubscription(buildStops({ rideId: ride.id, stops })),
    subscribeToParticipants: createSubscription(participations),
    subscribeToMyParticipations: createSubscription(myParticipations),
    subscribeToParticipation: createSubscription(myParticipations[0] ?? null),
  };
  const blocks = blockedIds.map((blockedId) => ({ blockedId }));
  const result = await renderScreen(RideDetailScreen, {
    params: { rideId: ride.id },
    profile: me,
    api: { rides, riders: { subscribeToOutgoingBlocks: createSubscription(blocks) } },
  });
  await flushUpdates();
  return { ...result, ride };
}
