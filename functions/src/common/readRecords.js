import { toRecord, withProfileDefaults } from '@rafaga/domain';
import { createRefusal } from './refusal.js';

export async function readRecord(documentRef) {
  const snapshot = await documentRef.get();
  return snapshot.exists ? toRecord(snapshot) : null;
}

export async function readRecords(query) {
  const snapshot = await query.get();
  return snapshot.docs.map(toRecord);
}

export async function requireProfile(db, profileId) {
  const profile = await readRecord(db.doc(`profiles/${profileId}`));
  if (!profile) throw createRefusal('profile-not-found', `Profile ${profileId} does not exist`);
  return withProfileDefaults(profile);
}

/** Returns the record of a ride snapshot, or refuses when the ride does not exist. */
export function requireRide(snapshot) {
  if (!snapshot.exists) throw createRefusal('ride-not-found', `Ride ${snapshot.id} does not exist`);
  return toRecord(snapshot);
}

/** Returns whether either rider has blocked the other. */
export async function isBlockedPair(db, firstId, secondId) {
  const snapshots = await db.getAll(
    db.doc(`blocks/${firstId}_${secondId}`),
    db.doc(`blocks/${secondId}_${firstId}`),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}
