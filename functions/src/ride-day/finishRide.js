import {
  getOrganiserChanges,
  getOrganiserPoints,
  toRecord,
  withProfileDefaults,
} from '@rafaga/domain';
import { readRecords, requireRide } from '../common/readRecords.js';
import { addPointsEvent } from './pointsEvents.js';
import { recordCoRiders } from './recordCoRiders.js';

async function addOrganiserAward({ db, getNow }, transaction, ride) {
  const { id: rideId, organiserId } = ride;
  if (organiserId === null) return;
  const profileSnapshot = await transaction.get(db.doc(`profiles/${organiserId}`));
  if (!profileSnapshot.exists) return;

  // Read in the transaction, so that a concurrent check-in is either counted or refused.
  const participations = await transaction.get(db.collection(`rides/${rideId}/participations`));
  const amount = getOrganiserPoints(ride, participations.docs.map(toRecord));
  const changes = getOrganiserChanges(withProfileDefaults(toRecord(profileSnapshot)), amount);
  transaction.update(profileSnapshot.ref, changes);
  if (amount === 0) return;

  const event = { rideId, profileId: organiserId, kind: 'organised', amount };
  addPointsEvent(db, transaction, { ...event, at: new Date(getNow()) });
}

/** Finishes a started ride. The status changes last, so the next run resumes an interrupted one. */
export async function finishRide(dependencies, rideId) {
  const { db, getNow } = dependencies;
  const rideRef = db.doc(`rides/${rideId}`);
  await recordCoRiders(db, rideId, await readRecords(rideRef.collection('participations')));

  await db.runTransaction(async (transaction) => {
    const ride = requireRide(await transaction.get(rideRef));
    if (ride.status !== 'started') return;

    await addOrganiserAward(dependencies, transaction, ride);
    transaction.update(rideRef, {
      status: 'finished',
      finishedAt: new Date(getNow()),
      revision: ride.revision + 1,
    });
  });
}
