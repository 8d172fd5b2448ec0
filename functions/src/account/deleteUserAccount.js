import { deleteSignInRecords } from '../auth/signInRecords.js';
import { removeReferences } from './removeReferences.js';
import { withdrawFromRides } from './withdrawFromRides.js';

async function deleteProfile(db, profileId) {
  const profileRef = db.doc(`profiles/${profileId}`);
  // `recursiveDelete(profileRef)` would delete the profile even when a descendant fails.
  for (const subcollection of await profileRef.listCollections()) {
    await db.recursiveDelete(subcollection);
  }
  await profileRef.delete();
}

async function removeTraces(dependencies, profileId) {
  await withdrawFromRides(dependencies, profileId);
  await removeReferences(dependencies, profileId);
}

async function findAuthUser(auth, profileId) {
  const { users } = await auth.getUsers([{ uid: profileId }]);
  return users[0] ?? null;
}

/**
 * Deletes the caller's account. Each step works on what is left, so a call after an interruption
 * completes it. The profile and the Auth user go last: the rider needs both to make that call.
 */
export async function deleteUserAccount(dependencies, { profileId }) {
  const { db, auth } = dependencies;
  const user = await findAuthUser(auth, profileId);

  await removeTraces(dependencies, profileId);
  if (user?.email) await deleteSignInRecords(db, user.email);
  await deleteProfile(db, profileId);
  // While the profile existed, a concurrent follow, block, report or join could still name it.
  await removeTraces(dependencies, profileId);
  if (user) await auth.deleteUser(profileId);
  return {};
}
