import { FINISH_AFTER_MS } from '@rafaga/domain';
import fc from 'fast-check';
import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { leaveRide } from '../../../functions/src/participation/leaveRide.js';
import { checkIn } from '../../../functions/src/ride-day/checkIn.js';
import { finishRides } from '../../../functions/src/ride-day/finishRides.js';
import { startRide } from '../../../functions/src/ride-day/startRide.js';
import {
  addRide,
  addRider,
  clearEmulators,
  createCaller,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';
import { POSITION_AT_START, readPointsEvents, readProfile, readRide } from './support.js';

const SEED = 20270110;
const RUN_COUNT = 15;
const RIDER_COUNT = 3;
const RIDE_KMS = [5, 120];

const OPERATIONS = {
  join: (ride, rider) =>
    joinRide(createDependencies(), createCaller(rider.id), { rideId: ride.id }),
  leave: (ride, rider) =>
    leaveRide(createDependencies(), createCaller(rider.id), { rideId: ride.id }),
  start: (ride) =>
    startRide(createDependencies(), createCaller(ride.organiserId), {
      rideId: ride.id,
      position: POSITION_AT_START,
    }),
  checkIn: (ride, rider) =>
    checkIn(createDependencies(), createCaller(rider.id), {
      rideId: ride.id,
      position: POSITION_AT_START,
    }),
  finish: () => finishRides(createDependencies({ now: NOW + FINISH_AFTER_MS })),
};

function createStepsArbitrary(operationNames) {
  const step = fc.record({
    operationName: fc.constantFrom(...operationNames),
    rideIndex: fc.nat(RIDE_KMS.length - 1),
    riderIndex: fc.nat(RIDER_COUNT - 1),
    isReplayed: fc.boolean(),
  });
  return fc.array(step, { minLength: 4, maxLength: 8 });
}

// Uniformly random steps rarely reach an accepted check-in, so two phases lead up to them.
const sequenceArbitrary = fc
  .tuple(
    createStepsArbitrary(['join', 'join', 'leave']),
    createStepsArbitrary(['start', 'checkIn', 'checkIn']),
    createStepsArbitrary(Object.keys(OPERATIONS)),
  )
  .map((phases) => phases.flat());

async function runIgnoringRefusal(operationName, ride, rider) {
  try {
    await OPERATIONS[operationName](ride, rider);
  } catch (error) {
    if (error.code !== 'failed-precondition') throw error;
  }
}

async function runSequence(steps) {
  await clearEmulators();
  const riders = await Promise.all(Array.from({ length: RIDER_COUNT }, () => addRider()));
  const rides = await Promise.all(
    RIDE_KMS.map((km, index) => addRide(riders[index], { km, startsAt: NOW })),
  );
  for (const { operationName, rideIndex, riderIndex, isReplayed } of steps) {
    await runIgnoringRefusal(operationName, rides[rideIndex], riders[riderIndex]);
    if (isReplayed) await runIgnoringRefusal(operationName, rides[rideIndex], riders[riderIndex]);
  }
  return { riders, rides };
}

test('after any sequence, points equal their events and participantCount equals the participations', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const { riders, rides } = await runSequence(steps);

    for (const rider of riders) {
      const events = await readPointsEvents(rider);
      const eventTotal = events.reduce((total, event) => total + event.amount, 0);
      expect((await readProfile(rider)).points).toBe(eventTotal);
    }
    for (const ride of rides) {
      const participations = await db.collection(`rides/${ride.id}/participations`).get();
      expect((await readRide(ride)).participantCount).toBe(participations.size);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
