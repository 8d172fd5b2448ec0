import { readRecord, readRecords } from '../../../functions/src/common/readRecords.js';
import { db } from '../../support/server/index.js';

export function readRide(ride) {
  return readRecord(db.doc(`rides/${ride.id}`));
}

export function readParticipation(ride, rider) {
  return readRecord(db.doc(`rides/${ride.id}/participations/${rider.id}`));
}

/** Returns the stored count beside the number of participation documents. */
export async function readCounts(ride) {
  const { participantCount } = await readRide(ride);
  const participations = await readRecords(db.collection(`rides/${ride.id}/participations`));
  return { participantCount, documentCount: participations.length };
}
