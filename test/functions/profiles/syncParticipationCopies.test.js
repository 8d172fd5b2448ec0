import { WriteBatch } from 'firebase-admin/firestore';
import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { createRide } from '../../../functions/src/rides/createRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
} from '../../support/server/index.js';
import { buildRideInput } from '../rides/rideTestHelpers.js';

const dependencies = createDependencies();
let rider;

beforeEach(async () => {
  rider = await addRider();
});

afterEach(() => jest.restoreAllMocks());

/** Turns `discoverable` off just before the next call of `target[methodName]`. */
function hideRiderBefore(target, methodName) {
  jest.spyOn(target, methodName).mockImplementationOnce(async function hideAndContinue(...args) {
    await db.doc(`profiles/${rider.id}`).update({ discoverable: false });
    return this[methodName](...args);
  });
}

async function readDiscoverable(rideId) {
  return (await db.doc(`rides/${rideId}/participations/${rider.id}`).get()).get('discoverable');
}

test('a rider who hides while a join commits is hidden on that ride', async () => {
  const ride = await addRide(await addRider());
  hideRiderBefore(WriteBatch.prototype, 'commit');

  await joinRide(dependencies, createCaller(rider.id), { rideId: ride.id });

  expect(await readDiscoverable(ride.id)).toBe(false);
});

test('an organiser who hides while a create commits is hidden on that ride', async () => {
  const input = buildRideInput();
  hideRiderBefore(db, 'runTransaction');

  await createRide(dependencies, createCaller(rider.id), input);

  expect(await readDiscoverable(input.rideId)).toBe(false);
});

test('a replayed join corrects a copy that the first request left outdated', async () => {
  const ride = await addRide(await addRider());
  await addParticipation(ride, rider);
  await db.doc(`profiles/${rider.id}`).update({ discoverable: false });

  await joinRide(dependencies, createCaller(rider.id), { rideId: ride.id });

  expect(await readDiscoverable(ride.id)).toBe(false);
});
