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

/** Records `rideId` as shared by every pair in `profileIds`. A rerun writes only what is missing. */
export async function recordCoRiders(db, rideId, profileIds) {
  if (profileIds.length < 2) return;
  for (const profileId of profileIds) {
    const otherIds = profileIds.filter((otherId) => otherId !== profileId);
    await recordSharedRide(db, rideId, profileId, otherIds);
  }
}
