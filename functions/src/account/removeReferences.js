import { FieldValue } from 'firebase-admin/firestore';
import { deleteMatches, updateMatches } from './writeMatches.js';

/** Removes `profileId` from every document outside the profile, its rides and its participations. */
export async function removeReferences({ db }, profileId) {
  const findInCollection = (name, field) => db.collection(name).where(field, '==', profileId);
  const findInGroup = (name, field) => db.collectionGroup(name).where(field, '==', profileId);
  const removalLists = db
    .collectionGroup('private')
    .where('profileIds', 'array-contains', profileId);

  await deleteMatches(findInCollection('follows', 'followerId'));
  await deleteMatches(findInCollection('follows', 'followeeId'));
  await deleteMatches(findInCollection('blocks', 'blockerId'));
  await deleteMatches(findInCollection('blocks', 'blockedId'));
  await deleteMatches(findInCollection('pointsEvents', 'profileId'));
  await deleteMatches(findInCollection('rateLimits', 'profileId'));
  await deleteMatches(findInGroup('coRiders', 'profileId'));
  await updateMatches(findInGroup('notifications', 'actorId'), { actorId: null });
  await updateMatches(removalLists, { profileIds: FieldValue.arrayRemove(profileId) });
  await deleteMatches(findInCollection('reports', 'reportedProfileId'));
  // `details` is free text, which can name its author.
  await updateMatches(findInCollection('reports', 'reporterId'), { reporterId: null, details: '' });
}
