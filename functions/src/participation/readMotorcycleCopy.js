import { readRecord } from '../common/readRecords.js';

/** Returns the fields of a motorcycle that a participation stores, or null when it does not exist. */
export async function readMotorcycleCopy(db, profileId, motorcycleId) {
  const motorcycle = await readRecord(db.doc(`profiles/${profileId}/motorcycles/${motorcycleId}`));
  if (!motorcycle) return null;
  const { id, type, make, model, cc, color } = motorcycle;
  return { id, type, make, model, cc, color };
}
