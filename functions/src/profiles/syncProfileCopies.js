import { withProfileDefaults } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { reconcileDocuments } from './reconcileDocuments.js';

async function readQueryTargets(query, fields) {
  const { docs } = await query.select(...Object.keys(fields)).get();
  return docs.map((snapshot) => ({ snapshot, fields }));
}

async function readCopyTargets(db, profileId) {
  const profile = await readRecord(db.doc(`profiles/${profileId}`));
  if (!profile) return [];

  const { displayName, level, discoverable } = withProfileDefaults(profile);
  const participations = db.collectionGroup('participations').where('profileId', '==', profileId);
  const organisedRides = db.collection('rides').where('organiserId', '==', profileId);
  const guidedRides = db.collection('rides').where('guideId', '==', profileId);
  const targets = await Promise.all([
    readQueryTargets(participations, { displayName, level, discoverable }),
    readQueryTargets(organisedRides, { organiserName: displayName }),
    readQueryTargets(guidedRides, { guideName: displayName }),
  ]);
  return targets.flat();
}

/** Updates the copies of a rider's name, level and `discoverable` on all their rides, past ones too. */
export function syncProfileCopies({ db }, profileId) {
  return reconcileDocuments(() => readCopyTargets(db, profileId));
}
