/** The id is deterministic, so `create` fails rather than awarding the same points twice. */
export function getPointsEventRef(db, { rideId, profileId, kind }) {
  return db.doc(`pointsEvents/${rideId}_${profileId}_${kind}`);
}

/** Adds the creation of a points event to `writer`, which is a batch or a transaction. */
export function addPointsEvent(db, writer, event) {
  writer.create(getPointsEventRef(db, event), event);
}
