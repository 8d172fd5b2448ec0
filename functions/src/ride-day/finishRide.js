import {
  getOrganiserChanges,
  getOrganiserPoints,
  toRecord,
  withProfileDefaults,
} from '@rafaga/domain';
import { readRecords } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addPointsEvent } from './pointsEvents.js';
import { recordCoRiders } from './recordCoRiders.js';

async function addOrganiserAward({ db, getNow }, batch, ride, participations) {
  if (ride.organiserId === null) return;
  const snapshot = await db.doc(`profiles/${ride.organiserId}`).get();
  if (!snapshot.exists) return;

  const amount = getOrganiserPoints(ride, participations);
  const changes = getOrganiserChanges(withProfileDefaults(toRecord(snapshot)), amount);
  batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  if (amount > 0) {
    const at = new Date(getNow());
    addPointsEvent(db, batch, {
      rideId: ride.id,
      profileId: ride.organiserId,
      kind: 'organised',
      amount,
      at,
    });
  }
}

/** Finishes a started ride. The status changes last, so the next run resumes an interrupted one. */
export async function finishRide(dependencies, rideId) {
  const { db, getNow } = dependencies;
  const participations = await readRecords(db.collection(`rides/${rideId}/participations`));
  await recordCoRiders(db, rideId, participations);

  await runRideTransaction(db, rideId, async ({ ride, batch }) => {
    if (ride.status !== 'started') return {};
    await addOrganiserAward(dependencies, batch, ride, participations);
    return { rideChanges: { status: 'finished', finishedAt: new Date(getNow()) } };
  });
}
