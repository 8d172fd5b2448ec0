function recordSharedRide(db, rideId, profileId, otherIds) {
  const coRiderRefs = otherIds.map((otherId) =>
    db.doc(`profiles/${profileId}/coRiders/${otherId}`),
  );

  return db.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...coRiderRefs)) {
      const previousRideIds = snapshot.get('sharedRideIds') ?? [];
      if (previousRideIds.includes(rideId)) continue;
      transaction.set(snapshot.ref, {
        profileId: snapshot.id,
        sharedRideIds: [...previousRideIds, rideId],
        sharedRideCount: previousRideIds.length + 1,
      });
    }
  });
}

/** Omits deleted accounts, whether or not their participation has been anonymised yet. */
async function readExistingProfileIds(db, participations) {
  const snapshots = await Promise.all(
    participations.map(({ id }) => db.doc(`profiles/${id}`).get()),
  );
  return snapshots.filter((snapshot) => snapshot.exists).map((snapshot) => snapshot.id);
}

/** Records `rideId` as shared by every pair of participants. A rerun writes only what is missing. */
export async function recordCoRiders(db, rideId, participations) {
  const profileIds = await readExistingProfileIds(db, participations);
  if (profileIds.length < 2) return;

  for (const profileId of profileIds) {
    const otherIds = profileIds.filter((otherId) => otherId !== profileId);
    await recordSharedRide(db, rideId, profileId, otherIds);
  }
}
