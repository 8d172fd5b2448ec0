import { joinRide } from '../../../functions/src/participation/joinRide.js';
import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';
import { readCounts, readParticipation, readRide } from './participationState.js';

const dependencies = createDependencies();
let organiser;
let rider;

beforeEach(async () => {
  organiser = await addRider({ displayName: 'Paco Ruiz' });
  rider = await addRider({ displayName: 'Lucía Moreno', level: 4, discoverable: false });
});

function join(ride) {
  return joinRide(dependencies, createCaller(rider.id), { rideId: ride.id });
}

test('stores a participation with copies of the profile fields', async () => {
  const ride = await addRide(organiser);

  await join(ride);

  expect(await readParticipation(ride, rider)).toEqual({
    id: rider.id,
    rideId: ride.id,
    profileId: rider.id,
    joinedAt: NOW,
    checkedInAt: null,
    method: null,
    displayName: 'Lucía Moreno',
    level: 4,
    discoverable: false,
    motorcycle: null,
    rideStartsAt: ride.startsAt,
  });
});

test('returns the ride and the participation as they are stored', async () => {
  const ride = await addRide(organiser);

  const result = await join(ride);

  expect(result).toEqual({
    ride: await readRide(ride),
    participation: await readParticipation(ride, rider),
  });
});

test('takes the primary motorcycle', async () => {
  const ride = await addRide(organiser);
  await addMotorcycle(rider, { model: 'Africa Twin' });
  await addMotorcycle(rider, { model: 'T100' });

  const { participation } = await join(ride);

  expect(participation.motorcycle.model).toBe('Africa Twin');
});

test('counts a repeated join once', async () => {
  const ride = await addRide(organiser);

  await join(ride);
  await join(ride);

  expect(await readCounts(ride)).toEqual({ participantCount: 2, documentCount: 2 });
});

test('succeeds for a replayed join after the ride has filled and started', async () => {
  const ride = await addRide(organiser, { riderLimit: 2, status: 'started' });
  const participation = await addParticipation(ride, rider);

  await expect(join(ride)).resolves.toMatchObject({ participation });
});

test.each([
  ['ride-full', { riderLimit: 2, participantCount: 2 }],
  ['ride-started', { status: 'started' }],
  ['ride-finished', { status: 'finished' }],
  ['ride-cancelled', { status: 'cancelled' }],
])('refuses with %s', async (reason, rideFields) => {
  const ride = await addRide(organiser, rideFields);

  await expect(join(ride)).rejects.toMatchObject({ details: { reason } });
});

test('refuses an unknown ride', async () => {
  await expect(join({ id: 'unknown' })).rejects.toMatchObject({
    details: { reason: 'ride-not-found' },
  });
});

test('refuses a rider whom the organiser removed', async () => {
  const ride = await addRide(organiser);
  await db.doc(`rides/${ride.id}/private/removals`).set({ profileIds: [rider.id] });

  await expect(join(ride)).rejects.toMatchObject({ details: { reason: 'removed-from-ride' } });
});

test('refuses a rider whom the organiser blocked', async () => {
  const ride = await addRide(organiser);
  await db.doc(`blocks/${organiser.id}_${rider.id}`).set({ blockerId: organiser.id });

  await expect(join(ride)).rejects.toMatchObject({ details: { reason: 'join-blocked' } });
});

test('refuses a rider who blocked the organiser', async () => {
  const ride = await addRide(organiser);
  await db.doc(`blocks/${rider.id}_${organiser.id}`).set({ blockerId: rider.id });

  await expect(join(ride)).rejects.toMatchObject({ details: { reason: 'join-blocked' } });
});
