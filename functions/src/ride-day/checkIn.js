import {
  findCheckInStatusRefusal,
  findCodeRefusal,
  findPositionRefusal,
  formatCheckInCode,
  toRecord,
} from '@rafaga/domain';
import { readRecord, requireRide } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { addCheckIn, readAward } from './checkInAward.js';
import { throwIfRefused } from './throwIfRefused.js';

async function verifyCode(db, rideId, code) {
  throwIfRefused(findCodeRefusal(rideId, code), rideId);
  const { qrSecret } = await readRecord(db.doc(`rides/${rideId}/private/checkIn`));
  if (code !== formatCheckInCode(rideId, qrSecret)) {
    throw createRefusal('wrong-secret', `code does not hold the qrSecret of ride ${rideId}`);
  }
}

/**
 * Checks the caller in by `position` or by `code`, and returns the award.
 * The ride document is read but not written, so a whole group can check in at once.
 */
export function checkIn(dependencies, { profileId }, { rideId, position, code }) {
  const { db } = dependencies;

  return db.runTransaction(async (transaction) => {
    const [rideSnapshot, participationSnapshot, profileSnapshot] = await transaction.getAll(
      db.doc(`rides/${rideId}`),
      db.doc(`rides/${rideId}/participations/${profileId}`),
      db.doc(`profiles/${profileId}`),
    );
    const ride = requireRide(rideSnapshot);
    if (!participationSnapshot.exists) {
      throw createRefusal('not-joined', `Profile ${profileId} has not joined ride ${rideId}`);
    }
    const participation = toRecord(participationSnapshot);
    if (participation.checkedInAt !== null) return readAward(db, ride, participation);

    throwIfRefused(findCheckInStatusRefusal(ride), rideId);
    if (position) throwIfRefused(findPositionRefusal(ride, position), rideId);
    else await verifyCode(db, rideId, code);

    const method = position ? 'location' : 'qr';
    return addCheckIn(dependencies, transaction, { ride, profileSnapshot, method });
  });
}
