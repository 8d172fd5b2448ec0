import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { leaveRide } from '../../../functions/src/participation/leaveRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
} from '../../support/server/index.js';
import { readCounts } from './participationState.js';

const dependencies = createDependencies();

function addRiders(riderCount) {
  return Promise.all(Array.from({ length: riderCount }, () => addRider()));
}

/** Calls `handler` for all `riders` concurrently and counts the outcomes by refusal reason. */
async function countOutcomes(handler, ride, riders) {
  const results = await Promise.allSettled(
    riders.map((rider) => handler(dependencies, createCaller(rider.id), { rideId: ride.id })),
  );
  const counts = {};
  for (const { status, reason: error } of results) {
    const outcome = status === 'fulfilled' ? 'succeeded' : (error.details?.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('200 concurrent joins on a limit of 50 give 49 participants and 151 refusals', async () => {
  const ride = await addRide(await addRider(), { riderLimit: 50 });

  const outcomes = await countOutcomes(joinRide, ride, await addRiders(200));

  expect(outcomes).toEqual({ succeeded: 49, 'ride-full': 151 });
  expect(await readCounts(ride)).toEqual({ participantCount: 50, documentCount: 50 });
});

test('10 concurrent joins for the last place admit one rider', async () => {
  const ride = await addRide(await addRider(), { riderLimit: 3 });
  await addParticipation(ride, await addRider());

  const outcomes = await countOutcomes(joinRide, ride, await addRiders(10));

  expect(outcomes).toEqual({ succeeded: 1, 'ride-full': 9 });
  expect(await readCounts(ride)).toEqual({ participantCount: 3, documentCount: 3 });
});

test('two concurrent joins by one rider for the last place both succeed and count once', async () => {
  const ride = await addRide(await addRider(), { riderLimit: 2 });
  const rider = await addRider();

  const outcomes = await countOutcomes(joinRide, ride, [rider, rider]);

  expect(outcomes).toEqual({ succeeded: 2 });
  expect(await readCounts(ride)).toEqual({ participantCount: 2, documentCount: 2 });
});

test('two concurrent leaves by one rider free one place', async () => {
  const ride = await addRide(await addRider());
  const rider = await addRider();
  await addParticipation(ride, rider);

  await countOutcomes(leaveRide, ride, [rider, rider]);

  expect(await readCounts(ride)).toEqual({ participantCount: 1, documentCount: 1 });
});
