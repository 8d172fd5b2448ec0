import { HOUR_MS } from '@rafaga/domain';
import { checkIn } from '../../../functions/src/ride-day/checkIn.js';
import { finishRides } from '../../../functions/src/ride-day/finishRides.js';
import {
  addParticipation,
  addRide,
  addRider,
  clearEmulators,
  createCaller,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';
import {
  addGroupRide,
  addStartedRide,
  POSITION_AT_START,
  readCoRiders,
  readNotificationKinds,
  readPointsEvents,
  readProfile,
  readRide,
} from './support.js';

const FINISH_TIME = NOW + 12 * HOUR_MS;

function runJob(now = FINISH_TIME) {
  return finishRides(createDependencies({ now }));
}

async function addRideWithCheckIn(rideFields) {
  const group = await addStartedRide(rideFields);
  await db
    .doc(`rides/${group.ride.id}/participations/${group.rider.id}`)
    .update({ checkedInAt: new Date(NOW) });
  return group;
}

beforeEach(clearEmulators);
afterEach(() => jest.restoreAllMocks());

describe('finishing', () => {
  test('finishes a ride 12 hours after it started', async () => {
    const { ride } = await addStartedRide();
    await runJob();
    expect(await readRide(ride)).toMatchObject({ status: 'finished', finishedAt: FINISH_TIME });
  });

  test('increments the revision, so that the app prefers the finished ride', async () => {
    const { ride } = await addStartedRide({ revision: 3 });
    await runJob();
    expect((await readRide(ride)).revision).toBe(4);
  });

  test('leaves a ride started until then', async () => {
    const { ride } = await addStartedRide();
    await runJob(FINISH_TIME - 1);
    expect((await readRide(ride)).status).toBe('started');
  });

  test('awards the organiser 25 points when another rider checked in', async () => {
    const { organiser } = await addRideWithCheckIn();
    await runJob();
    expect(await readProfile(organiser)).toMatchObject({ points: 25, organisedRideCount: 1 });
    expect(await readPointsEvents(organiser)).toMatchObject([{ kind: 'organised', amount: 25 }]);
  });

  test('awards nothing when no other rider checked in', async () => {
    const { organiser } = await addStartedRide();
    await runJob();
    expect(await readProfile(organiser)).toMatchObject({ points: 0, organisedRideCount: 1 });
  });

  test('records co-riders in both directions', async () => {
    const { ride, organiser, rider } = await addStartedRide();
    await runJob();
    const sharedRides = { sharedRideIds: [ride.id], sharedRideCount: 1 };
    expect(await readCoRiders(organiser)).toMatchObject([{ profileId: rider.id, ...sharedRides }]);
    expect(await readCoRiders(rider)).toMatchObject([{ profileId: organiser.id, ...sharedRides }]);
  });

  test('counts every shared ride', async () => {
    const { organiser, rider } = await addStartedRide();
    await addParticipation(await addRide(rider, { status: 'started', startedAt: NOW }), organiser);
    await runJob();
    expect(await readCoRiders(rider)).toMatchObject([{ sharedRideCount: 2 }]);
  });

  test('finishes a ride that only its organiser joined', async () => {
    const ride = await addRide(await addRider(), { status: 'started', startedAt: NOW });
    await runJob();
    expect((await readRide(ride)).status).toBe('finished');
  });
});

describe('a check-in in flight', () => {
  function requestCheckIn({ ride, rider }) {
    const input = { rideId: ride.id, position: POSITION_AT_START };
    return checkIn(createDependencies({ now: FINISH_TIME }), createCaller(rider.id), input);
  }

  function runBeforeNextTransaction(runConcurrentRequest) {
    const runTransaction = db.runTransaction.bind(db);
    jest.spyOn(db, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
      await runConcurrentRequest();
      return runTransaction(updateFunction);
    });
  }

  test('earns the organiser 25 points when it commits after the job has begun', async () => {
    const group = await addStartedRide();
    runBeforeNextTransaction(() => requestCheckIn(group));
    await runJob();
    expect((await readProfile(group.organiser)).points).toBe(25);
  });

  test('is refused when the ride finishes before it commits', async () => {
    const group = await addStartedRide();
    runBeforeNextTransaction(runJob);
    await expect(requestCheckIn(group)).rejects.toMatchObject({
      details: { reason: 'ride-finished' },
    });
  });
});

describe('deleted accounts', () => {
  test('a deleted participant is not recorded as a co-rider', async () => {
    const { organiser, rider } = await addStartedRide();
    await db.doc(`profiles/${rider.id}`).delete();
    await runJob();
    expect([await readCoRiders(organiser), await readCoRiders(rider)]).toEqual([[], []]);
  });

  test('an anonymised check-in still earns the organiser 25 points', async () => {
    const { ride, organiser } = await addStartedRide();
    await addParticipation(ride, await addRider(), {
      id: 'anonymised',
      profileId: null,
      checkedInAt: NOW,
    });
    await runJob();
    expect((await readProfile(organiser)).points).toBe(25);
  });

  test('a ride without an organiser finishes', async () => {
    const { ride } = await addRideWithCheckIn({ organiserId: null, organiserName: null });
    await runJob();
    expect((await readRide(ride)).status).toBe('finished');
  });

  test('an organiser whose profile is already deleted gets no points event', async () => {
    const { organiser } = await addRideWithCheckIn();
    await db.doc(`profiles/${organiser.id}`).delete();
    await runJob();
    expect(await readPointsEvents(organiser)).toEqual([]);
  });
});

describe('expiry', () => {
  test('cancels a ride that was not started within 2 hours', async () => {
    const { ride } = await addGroupRide();
    await runJob(NOW + 2 * HOUR_MS + 1);
    expect(await readRide(ride)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'not-started',
    });
  });

  test('leaves a ride scheduled while it can still be started', async () => {
    const { ride } = await addGroupRide();
    await runJob(NOW + 2 * HOUR_MS);
    expect((await readRide(ride)).status).toBe('scheduled');
  });

  test('notifies a participant once when two runs overlap', async () => {
    const { rider } = await addGroupRide();
    await Promise.all([runJob(), runJob()]);
    expect(await readNotificationKinds(rider)).toEqual(['ride-expired']);
  });
});

describe('reruns and failures', () => {
  test('two overlapping runs and a later one count everything once', async () => {
    const { organiser } = await addRideWithCheckIn();
    await Promise.all([runJob(), runJob()]);
    await runJob();
    expect(await readProfile(organiser)).toMatchObject({ points: 25, organisedRideCount: 1 });
    expect(await readCoRiders(organiser)).toMatchObject([{ sharedRideCount: 1 }]);
  });

  test('the next run completes a ride interrupted between two co-rider writes', async () => {
    const { ride, organiser, rider } = await addRideWithCheckIn();
    const runTransaction = db.runTransaction.bind(db);
    jest
      .spyOn(db, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Connection reset'));
    await expect(runJob()).rejects.toThrow('Connection reset');

    await runJob();

    const coRiders = [...(await readCoRiders(organiser)), ...(await readCoRiders(rider))];
    expect(coRiders).toMatchObject([{ sharedRideCount: 1 }, { sharedRideCount: 1 }]);
    expect((await readRide(ride)).status).toBe('finished');
  });

  test('a failing ride is reported by id and does not stop the next one', async () => {
    const { ride: failingRide } = await addStartedRide({ startedAt: NOW - HOUR_MS });
    const { ride: nextRide } = await addStartedRide();
    jest.spyOn(db, 'runTransaction').mockRejectedValueOnce(new Error('Connection reset'));

    await expect(runJob()).rejects.toThrow(failingRide.id);

    expect((await readRide(nextRide)).status).toBe('finished');
  });
});
