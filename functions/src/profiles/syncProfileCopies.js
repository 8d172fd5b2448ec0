import { withProfileDefaults } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { reconcileDocuments } from './reconcileDocuments.js';

async function readQueryTargets(query, fields) {
  const { docs } = await query.select(...Object.keys(fields)).get();
  return docs.map((snapshot) => ({ snapshot, fields }));
}

/** Returns the profile fields that a participation copies, or null for a deleted profile. */
async function readCopiedFields(db, profileId) {
  const profile = await readRecord(db.doc(`profiles/${profileId}`));
  if (!profile) return null;

  const { displayName, level, discoverable } = withProfileDefaults(profile);
  return { displayName, level, discoverable };
}

async function readCopyTargets(db, profileId) {
  const fields = await readCopiedFields(db, profileId);
  if (!fields) return [];

  const participations = db.collectionGroup('participations').where('profileId', '==', profileId);
  const organisedRides = db.collection('rides').where('organiserId', '==', profileId);
  const guidedRides = db.collection('rides').where('guideId', '==', profileId);
  const targets = await Promise.all([
    readQueryTargets(participations, fields),
    readQueryTargets(organisedRides, { organiserName: fields.displayName }),
    readQueryTargets(guidedRides, { guideName: fields.displayName }),
  ]);
  return targets.flat();
}

/** Updates the copies of a rider's name, level and `discoverable` on all their rides, past ones too. */
export function syncProfileCopies({ db }, profileId) {
  return reconcileDocuments(() => readCopyTargets(db, profileId));
}

/**
 * Updates the copies on one participation. Call it after committing a new one: a profile change
 * whose trigger ran before that commit would otherwise leave a hidden rider discoverable.
 */
export function syncParticipationCopies(db, { rideId, profileId }) {
  return reconcileDocuments(async () => {
    const [snapshot, fields] = await Promise.all([
      db.doc(`rides/${rideId}/participations/${profileId}`).get(),
      readCopiedFields(db, profileId),
    ]);
    return snapshot.exists && fields ? [{ snapshot, fields }] : [];
  });
}
