import { DAY_MS } from '@rafaga/domain';
import { requestCode } from '../../../functions/src/auth/requestCode.js';
import { getDigest } from '../../../functions/src/auth/signInRecords.js';
import { addPointsEvent } from '../../../functions/src/ride-day/pointsEvents.js';
import { recordCoRiders } from '../../../functions/src/ride-day/recordCoRiders.js';
import { reportContent } from '../../../functions/src/riders/reportContent.js';
import { removeParticipant } from '../../../functions/src/rides/removeParticipant.js';
import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  auth,
  createCaller,
  db,
  NOW,
  SEVILLA,
} from '../../support/server/index.js';

export const RIDER = { id: 'rider-7f3a', displayName: 'Zoraida Quintanilla' };
const RIDER_EMAIL = 'zq.moto@example.com';

const FINISHED = { status: 'finished', startsAt: NOW - 7 * DAY_MS };
const GUIDED_BY_RIDER = { guideId: RIDER.id, guideName: RIDER.displayName };

async function addRides(dependencies, rider, coRider) {
  const notes = `Ask for ${rider.displayName}`;
  const rides = {
    upcomingOrganised: await addRide(rider, { notes }),
    pastOrganised: await addRide(rider, { ...FINISHED, notes }),
    upcomingJoined: await addRide(coRider, GUIDED_BY_RIDER),
    startedJoined: await addRide(coRider, { status: 'started', startedAt: NOW }),
    pastJoined: await addRide(coRider, { ...FINISHED, ...GUIDED_BY_RIDER }),
    removedFrom: await addRide(coRider),
  };
  await addParticipation(rides.upcomingOrganised, coRider);
  await addParticipation(rides.pastOrganised, coRider, { checkedInAt: NOW, method: 'qr' });
  for (const name of ['upcomingJoined', 'startedJoined', 'pastJoined', 'removedFrom']) {
    await addParticipation(rides[name], rider);
  }
  const removal = { rideId: rides.removedFrom.id, profileId: rider.id };
  await removeParticipant(dependencies, createCaller(coRider.id), removal);
  await recordCoRiders(db, rides.pastOrganised.id, [rider, coRider]);
  return rides;
}

function addSocialDocuments(rider, coRider, pastRide) {
  const batch = db.batch();
  for (const [first, second] of [
    [rider, coRider],
    [coRider, rider],
  ]) {
    batch.set(db.doc(`follows/${first.id}_${second.id}`), {
      followerId: first.id,
      followeeId: second.id,
    });
    addPointsEvent(db, batch, {
      rideId: pastRide.id,
      profileId: first.id,
      kind: 'km',
      amount: 120,
    });
  }
  batch.set(db.doc(`blocks/${rider.id}_other`), { blockerId: rider.id, blockedId: 'other' });
  batch.set(db.doc(`blocks/other_${rider.id}`), {
    blockerId: 'other',
    blockedId: rider.id,
    blockedName: rider.displayName,
  });
  batch.set(db.doc(`profiles/${rider.id}/availability/5_morning`), { profileId: rider.id });
  return batch.commit();
}

async function addReports(dependencies, rider, coRider, ride) {
  const details = `About ${rider.displayName}`;
  const addReport = (reporter, reportId, subjectType, subjectId) =>
    reportContent(dependencies, createCaller(reporter.id), {
      reportId,
      subjectType,
      subjectId,
      reason: 'spam',
      details,
    });

  await addReport(rider, 'outgoing', 'rider', coRider.id);
  await addReport(coRider, 'incoming-rider', 'rider', rider.id);
  await addReport(coRider, 'incoming-ride', 'ride', ride.id);
}

/** Adds a rider who appears in every collection, and a co-rider who shares rides with them. */
export async function addAccountScenario(dependencies) {
  await auth.createUser({ uid: RIDER.id, email: RIDER_EMAIL });
  await requestCode(dependencies, createCaller(null), { email: RIDER_EMAIL, language: 'en' });
  const rider = await addRider({ ...RIDER, garagePoint: SEVILLA });
  const coRider = await addRider({ id: 'co-rider', points: 130, totalKm: 120, level: 2 });
  await addMotorcycle(rider);

  const rides = await addRides(dependencies, rider, coRider);
  await addSocialDocuments(rider, coRider, rides.pastOrganised);
  await addReports(dependencies, rider, coRider, rides.pastOrganised);
  return { coRider, rides };
}

/** Returns `path: JSON` of every document under `parent`, also below a missing document. */
async function dumpDocuments(parent) {
  const collections = await parent.listCollections();
  const documentRefs = (await Promise.all(collections.map((ref) => ref.listDocuments()))).flat();
  const lines = await Promise.all(
    documentRefs.map(async (ref) => [
      `${ref.path}: ${JSON.stringify((await ref.get()).data())}`,
      ...(await dumpDocuments(ref)),
    ]),
  );
  return lines.flat();
}

/** Returns the Auth users and documents whose id or fields hold the rider's id, name or address. */
export async function findRiderTraces() {
  const { users } = await auth.listUsers();
  const lines = [
    ...users.map((user) => `auth: ${JSON.stringify(user)}`),
    ...(await dumpDocuments(db)),
  ];
  const identifiers = [
    RIDER.id,
    RIDER_EMAIL,
    getDigest(RIDER_EMAIL),
    ...RIDER.displayName.toLowerCase().split(' '),
  ];
  return lines.filter((line) => identifiers.some((text) => line.toLowerCase().includes(text)));
}
