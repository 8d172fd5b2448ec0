// A trigger cannot update a copy that is committed after it ran, so a callable that writes a copy
// calls one of these functions after its commit.
import { readRecord } from '../common/readRecords.js';
import { reconcileDocuments } from './reconcileDocuments.js';
import { getCopiedFields } from './syncProfileCopies.js';
import { readRideMotorcycle } from './syncRideMotorcycles.js';

/** Updates the profile fields of one participation, and its motorcycle if the ride is upcoming. */
export function syncParticipationCopies({ db, getNow }, { rideId, profileId }) {
  return reconcileDocuments(async () => {
    const [snapshot, profile] = await Promise.all([
      db.doc(`rides/${rideId}/participations/${profileId}`).get(),
      readRecord(db.doc(`profiles/${profileId}`)),
    ]);
    if (!snapshot.exists || !profile) return [];

    const fields = getCopiedFields(profile);
    if (snapshot.get('rideStartsAt').toMillis() >= getNow()) {
      fields.motorcycle = await readRideMotorcycle(db, profile, snapshot.get('motorcycle.id'));
    }
    return [{ snapshot, fields }];
  });
}

async function readDisplayName(db, profileId) {
  const profile = profileId && (await readRecord(db.doc(`profiles/${profileId}`)));
  return profile?.displayName ?? null;
}

/** Updates `organiserName` and `guideName` of one ride. */
export function syncRoleNames({ db }, rideId) {
  return reconcileDocuments(async () => {
    const snapshot = await db.doc(`rides/${rideId}`).get();
    const [organiserName, guideName] = await Promise.all([
      readDisplayName(db, snapshot.get('organiserId')),
      readDisplayName(db, snapshot.get('guideId')),
    ]);
    return [{ snapshot, fields: { organiserName, guideName } }];
  });
}
