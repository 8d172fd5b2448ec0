import { withProfileDefaults } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { reconcileDocuments } from './reconcileDocuments.js';

/** Returns the profile fields that a participation copies. */
export function getCopiedFields(profile) {
  const { displayName, level, discoverable } = withProfileDefaults(profile);
  return { displayName, level, discoverable };
}

async function readQueryTargets(query, fields) {
  const { docs } = await query.select(...Object.keys(fields)).get();
  return docs.map((snapshot) => ({ snapshot, fields }));
}

async function readCopyTargets(db, profileId) {
  const profile = await readRecord(db.doc(`profiles/${profileId}`));
  if (!profile) return [];

  const participations = db.collectionGroup('participations').where('profileId', '==', profileId);
  const organisedRides = db.collection('rides').where('organiserId', '==', profileId);
  const guidedRides = db.collection('rides').where('guideId', '==', profileId);
  const targets = await Promise.all([
    readQueryTargets(participations, getCopiedFields(profile)),
    readQueryTargets(organisedRides, { organiserName: profile.displayName }),
    readQueryTargets(guidedRides, { guideName: profile.displayName }),
  ]);
  return targets.flat();
}

/** Updates the copies of a rider's name, level and `discoverable` on all their rides, past ones too. */
export function syncProfileCopies({ db }, profileId) {
  return reconcileDocuments(() => readCopyTargets(db, profileId));
}
