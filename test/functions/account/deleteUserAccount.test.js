import { WriteBatch } from 'firebase-admin/firestore';
import { deleteUserAccount } from '../../../functions/src/account/deleteUserAccount.js';
import { readRecord, readRecords } from '../../../functions/src/common/readRecords.js';
import {
  auth,
  clearEmulators,
  createCaller,
  createDependencies,
  db,
} from '../../support/server/index.js';
import { addAccountScenario, findRiderTraces, RIDER } from './accountScenario.js';

/** More than the commits that the scenario needs before the sign-in records. */
const INTERRUPTED_CALL_COUNT = 20;

const dependencies = createDependencies();

let coRider;
let rides;

async function resetScenario() {
  await clearEmulators();
  ({ coRider, rides } = await addAccountScenario(dependencies));
}

afterEach(() => jest.restoreAllMocks());

const requestDeletion = () => deleteUserAccount(dependencies, createCaller(RIDER.id));
const readRide = (ride) => readRecord(db.doc(`rides/${ride.id}`));
const readParticipations = (ride) => readRecords(db.collection(`rides/${ride.id}/participations`));
const readNotifications = (kind) =>
  readRecords(db.collection(`profiles/${coRider.id}/notifications`).where('kind', '==', kind));

test('before deletion the scan finds the rider in Auth and in each collection', async () => {
  await resetScenario();
  const rootNames = new Set((await findRiderTraces()).map((line) => line.split(/[/:]/)[0]));

  expect(rootNames).toEqual(
    new Set([
      'auth',
      'blocks',
      'follows',
      'pointsEvents',
      'profiles',
      'rateLimits',
      'reports',
      'rides',
      'signInCodes',
    ]),
  );
});

describe('after deletion', () => {
  beforeAll(async () => {
    await resetScenario();
    await requestDeletion();
  });

  test('no Auth user or document holds the rider’s address, name or id', async () => {
    expect(await findRiderTraces()).toEqual([]);
  });

  test('an upcoming ride of the rider is cancelled', async () => {
    expect(await readRide(rides.upcomingOrganised)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'account-deleted',
    });
  });

  test('the participants of that ride are notified', async () => {
    expect(await readNotifications('ride-cancelled')).toMatchObject([
      { rideId: rides.upcomingOrganised.id },
    ]);
  });

  test('an upcoming ride that the rider had joined has one participant fewer', async () => {
    expect((await readRide(rides.upcomingJoined)).participantCount).toBe(1);
    expect(await readParticipations(rides.upcomingJoined)).toHaveLength(1);
  });

  test('the organiser of an upcoming ride is told that its guide stepped down', async () => {
    expect(await readNotifications('guide-resigned')).toMatchObject([
      { rideId: rides.upcomingJoined.id },
    ]);
  });

  test.each(['startedJoined', 'pastJoined', 'pastOrganised'])(
    'the ride %s keeps an anonymous participation',
    async (name) => {
      const participations = await readParticipations(rides[name]);

      expect(new Set(participations.map(({ profileId }) => profileId))).toEqual(
        new Set([coRider.id, null]),
      );
      expect((await readRide(rides[name])).participantCount).toBe(2);
    },
  );

  test('another rider keeps their points', async () => {
    expect(await readRecord(db.doc(`profiles/${coRider.id}`))).toEqual(coRider);
  });

  test('another rider keeps their history', async () => {
    const { id, title, km } = rides.pastOrganised;

    expect(await readRecords(db.collection('pointsEvents'))).toMatchObject([
      { profileId: coRider.id, rideId: id },
    ]);
    expect(await readRide(rides.pastOrganised)).toMatchObject({ title, km, status: 'finished' });
  });

  test('a report that the rider made is kept without its author', async () => {
    expect(await readRecords(db.collection('reports'))).toMatchObject([
      { id: 'outgoing', reporterId: null },
    ]);
  });

  test('a repeated call succeeds', async () => {
    await expect(requestDeletion()).resolves.toEqual({});
  });
});

test('a follow that is created during the deletion is removed too', async () => {
  await resetScenario();
  jest.spyOn(db, 'recursiveDelete').mockImplementationOnce(async (subcollection) => {
    const follow = { followerId: coRider.id, followeeId: RIDER.id };
    await db.doc(`follows/${coRider.id}_${RIDER.id}`).set(follow);
    return db.recursiveDelete(subcollection);
  });

  await requestDeletion();

  expect(await findRiderTraces()).toEqual([]);
});

describe('an interrupted deletion', () => {
  beforeEach(resetScenario);

  /** Fails each call after its first commit, so that every step is interrupted; then lets one finish. */
  async function deleteWithInterruptions() {
    const { commit } = WriteBatch.prototype;
    const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
    commitSpy.mockRejectedValue(new Error('Interrupted'));
    for (let callCount = 0; callCount < INTERRUPTED_CALL_COUNT; callCount += 1) {
      commitSpy.mockImplementationOnce(commit);
      await expect(requestDeletion()).rejects.toThrow('Interrupted');
    }
    commitSpy.mockRestore();
    await requestDeletion();
  }

  test('completes when retried', async () => {
    await deleteWithInterruptions();

    expect(await findRiderTraces()).toEqual([]);
  });

  test('notifies each participant once', async () => {
    await deleteWithInterruptions();

    expect(await readNotifications('ride-cancelled')).toHaveLength(1);
  });

  test('keeps the profile while a subcollection remains, so the rider can retry in the app', async () => {
    jest.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));

    await expect(requestDeletion()).rejects.toThrow('Interrupted');
    expect(await readRecord(db.doc(`profiles/${RIDER.id}`))).not.toBeNull();
  });

  test('completes when only the Auth user remains', async () => {
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));

    await expect(requestDeletion()).rejects.toThrow('Interrupted');
    await requestDeletion();

    expect(await findRiderTraces()).toEqual([]);
  });
});
