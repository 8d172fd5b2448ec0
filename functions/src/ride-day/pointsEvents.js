/** The id is deterministic: a ride has at most one event of each kind for a rider. */
export function getPointsEventRef(db, { rideId, profileId, kind }) {
  return db.doc(`pointsEvents/${rideId}_${profileId}_${kind}`);
}

/** Adds a points event to `writer`, which is a batch or a transaction. */
export function addPointsEvent(db, writer, event) {
  writer.set(getPointsEventRef(db, event), event);
}
