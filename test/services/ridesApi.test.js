import { DAY_MS } from '@rafaga/domain';
import { createClient } from '../../src/services/firebase/client.js';
import { createRidesApi } from '../../src/services/firebase/ridesApi.js';
import { createSignedInSdk } from '../support/server/client.js';
import {
  addParticipation,
  addRide,
  addRider,
  getPointNorthOf,
  NOW,
  SEVILLA,
} from '../support/server/index.js';

let organiser;
let rider;
let api;

beforeEach(async () => {
  organiser = await addRider();
  rider = await addRider();
  api = createRidesApi(createClient(await createSignedInSdk(rider.id)));
});

/** Resolves to the first value that `subscribe` emits for `argument`. */
function readFirstValue(subscribe, argument) {
  let unsubscribe;
  return new Promise((resolve, reject) => {
    unsubscribe = subscribe(argument, resolve, reject);
  }).finally(() => unsubscribe());
}

test('subscribeToRide emits null for an unknown ride', async () => {
  expect(await readFirstValue(api.subscribeToRide, 'unknown')).toBeNull();
});

test('subscribeToParticipation emits null for a ride that I have not joined', async () => {
  const ride = await addRide(organiser);

  const participationId = { rideId: ride.id, profileId: rider.id };

  expect(await readFirstValue(api.subscribeToParticipation, participationId)).toBeNull();
});

test('subscribeToMyParticipations omits rides before minStartsAt', async () => {
  const upcomingRide = await addRide(organiser);
  await addParticipation(upcomingRide, rider);
  await addParticipation(await addRide(organiser, { startsAt: NOW - DAY_MS }), rider);

  const participations = await readFirstValue(api.subscribeToMyParticipations, {
    profileId: rider.id,
    minStartsAt: NOW,
  });

  expect(participations.map(({ rideId }) => rideId)).toEqual([upcomingRide.id]);
});

test('fetchStops returns the stops in order', async () => {
  const stops = ['Coín', 'Ronda'].map((label) => ({ ...getPointNorthOf(SEVILLA, 10), label }));
  const ride = await addRide(organiser, { stops });

  expect((await api.fetchStops(ride.id)).map(({ label }) => label)).toEqual(['Coín', 'Ronda']);
});

test('fetchParticipants gives a rider who has not joined the discoverable participants', async () => {
  const ride = await addRide(organiser);
  await addParticipation(ride, await addRider({ discoverable: false }));

  const participations = await api.fetchParticipants({ rideId: ride.id, isDiscoverableOnly: true });

  expect(participations.map(({ id }) => id)).toEqual([organiser.id]);
});
