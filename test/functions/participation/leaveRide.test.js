import { leaveRide } from '../../../functions/src/participation/leaveRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
} from '../../support/server/index.js';
import { readCounts, readRide } from './participationState.js';

const dependencies = createDependencies();

async function addJoinedRide(rideFields) {
  const organiser = await addRider();
  const rider = await addRider();
  const ride = await addRide(organiser, rideFields);
  await addParticipation(ride, rider);
  return { organiser, rider, ride };
}

function leave(ride, rider) {
  return leaveRide(dependencies, createCaller(rider.id), { rideId: ride.id });
}

test('deletes the participation and frees its place', async () => {
  const { ride, rider } = await addJoinedRide();

  await leave(ride, rider);

  expect(await readCounts(ride)).toEqual({ participantCount: 1, documentCount: 1 });
});

test('returns the ride as it is stored', async () => {
  const { ride, rider } = await addJoinedRide();

  const result = await leave(ride, rider);

  expect(result).toEqual({ ride: await readRide(ride) });
});

test('counts a repeated leave once', async () => {
  const { ride, rider } = await addJoinedRide();

  await leave(ride, rider);
  await leave(ride, rider);

  expect(await readCounts(ride)).toEqual({ participantCount: 1, documentCount: 1 });
});

test('refuses the organiser', async () => {
  const { ride, organiser } = await addJoinedRide();

  await expect(leave(ride, organiser)).rejects.toMatchObject({
    details: { reason: 'organiser-cannot-leave' },
  });
});

test('refuses once the ride has started', async () => {
  const { ride, rider } = await addJoinedRide({ status: 'started' });

  await expect(leave(ride, rider)).rejects.toMatchObject({
    details: { reason: 'leave-after-start' },
  });
});
