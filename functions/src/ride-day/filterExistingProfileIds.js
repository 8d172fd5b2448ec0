/** Drops the ids of deleted accounts: null once anonymised, without a profile until then. */
export async function filterExistingProfileIds(db, profileIds) {
  const snapshots = await Promise.all(
    profileIds
      .filter((profileId) => profileId !== null)
      .map((profileId) => db.doc(`profiles/${profileId}`).get()),
  );
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.id);
}
