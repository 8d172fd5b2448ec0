import { toMotorcycleCopy } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';

/** Returns the fields of a motorcycle that a participation stores, or null when it does not exist. */
export async function readMotorcycleCopy(db, profileId, motorcycleId) {
  const motorcycleRef = db.doc(`profiles/${profileId}/motorcycles/${motorcycleId}`);
  return toMotorcycleCopy(await readRecord(motorcycleRef));
}
