import { DAY_MS } from '@rafaga/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { setRideMotorcycle } from '../../../functions/src/participation/setRideMotorcycle.js';
import { createRide } from '../../../functions/src/rides/createRide.js';
import { updateRide } from '../../../functions/src/rides/updateRide.js';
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
import { buildRideInput, readRide } from '../rides/rideTestHelpers.js';

const dependencies = createDependencies();
let rider;

beforeEach(async () => {
  rider = await addRider();
});

afterEach(() => jest.restoreAllMocks());

/** Runs `write()` just before the next call of `target[methodName]`. */
function writeBeforeCall(target, methodName, write) {
  jest.spyOn(target, methodName).mockImplementationOnce(async function writeAndContinue(...args) {
    await write();
    return this[methodName](...args);
  });
}

const writeBeforeCommit = (write) => writeBeforeCall(WriteBatch.prototype, 'commit', write);
const writeBeforeTransaction = (write) => writeBeforeCall(db, 'runTransaction', write);
const callAsRider = (handler, input) => handler(dependencies, createCaller(rider.id), input);
const getProfileRef = ({ id }) => db.doc(`profiles/${id}`);
const getMotorcycleRef = ({ id }) => getProfileRef(rider).collection('motorcycles').doc(id);
const readParticipation = (rideId) =>
  readRecord(db.doc(`rides/${rideId}/participations/${rider.id}`));

describe('a change while a join commits', () => {
  async function joinDuring(write) {
    const ride = await addRide(await addRider());
    writeBeforeCommit(write);
    await callAsRider(joinRide, { rideId: ride.id });
    return readParticipation(ride.id);
  }

  test('a rider who hides is hidden on that ride', async () => {
    const participation = await joinDuring(() =>
      getProfileRef(rider).update({ discoverable: false }),
    );

    expect(participation.discoverable).toBe(false);
  });

  test('an edit of the motorcycle reaches that ride', async () => {
    const motorcycle = await addMotorcycle(rider);

    const participation = await joinDuring(() =>
      getMotorcycleRef(motorcycle).update({ model: 'MT-09' }),
    );

    expect(participation.motorcycle.model).toBe('MT-09');
  });

  test('a deleted motorcycle leaves that ride', async () => {
    const motorcycle = await addMotorcycle(rider);

    const participation = await joinDuring(() => getMotorcycleRef(motorcycle).delete());

    expect(participation.motorcycle).toBeNull();
  });
});

describe('a change while a create commits', () => {
  async function createDuring(write) {
    const input = buildRideInput();
    writeBeforeTransaction(write);
    return callAsRider(createRide, input);
  }

  test('an organiser who hides is hidden on that ride', async () => {
    const { participation } = await createDuring(() =>
      getProfileRef(rider).update({ discoverable: false }),
    );

    expect(participation.discoverable).toBe(false);
  });

  test('the new name of the organiser reaches that ride', async () => {
    const { ride } = await createDuring(() => getProfileRef(rider).update({ displayName: 'Luci' }));

    expect(ride.organiserName).toBe('Luci');
  });
});

test('a guide who is renamed while being assigned has the new name on that ride', async () => {
  const [ride, guide] = await Promise.all([addRide(rider), addRider()]);
  const follow = { followerId: guide.id, followeeId: rider.id };
  await db.doc(`follows/${guide.id}_${rider.id}`).set(follow);
  writeBeforeCommit(() => getProfileRef(guide).update({ displayName: 'Marta' }));

  await callAsRider(updateRide, buildRideInput({ rideId: ride.id, guideId: guide.id }));

  expect((await readRide(ride.id)).guideName).toBe('Marta');
});

test('a motorcycle that is edited while being chosen has its new model on that ride', async () => {
  await addMotorcycle(rider);
  const [ride, motorcycle] = await Promise.all([addRide(rider), addMotorcycle(rider)]);
  writeBeforeCommit(() => getMotorcycleRef(motorcycle).update({ model: 'MT-09' }));

  await callAsRider(setRideMotorcycle, { rideId: ride.id, motorcycleId: motorcycle.id });

  expect((await readParticipation(ride.id)).motorcycle.model).toBe('MT-09');
});

describe('a replayed join', () => {
  test('corrects a copy that the first request left outdated', async () => {
    const ride = await addRide(await addRider());
    await addParticipation(ride, rider);
    await getProfileRef(rider).update({ discoverable: false });

    await callAsRider(joinRide, { rideId: ride.id });

    expect((await readParticipation(ride.id)).discoverable).toBe(false);
  });

  test('keeps the motorcycle of a past ride', async () => {
    const motorcycle = await addMotorcycle(rider);
    const ride = await addRide(rider, { status: 'finished', startsAt: NOW - DAY_MS });
    await getMotorcycleRef(motorcycle).delete();

    await callAsRider(joinRide, { rideId: ride.id });

    expect((await readParticipation(ride.id)).motorcycle.id).toBe(motorcycle.id);
  });
});
