/**
 * Adds one notification document per recipient to `batch`, so they commit with the change that
 * they announce. `ride` holds the values after that change. `actorId` is not notified.
 *
 * Kinds: `ride-started`, `ride-cancelled`, `ride-expired`, `ride-time-changed`,
 * `ride-start-point-changed`, `participant-removed`, `guide-assigned`, `guide-resigned`.
 */
export function addNotifications(
  { db, getNow },
  batch,
  { kind, ride, recipientIds, actorId = null },
) {
  for (const recipientId of new Set(recipientIds)) {
    if (recipientId === null || recipientId === actorId) continue;
    batch.create(db.collection(`profiles/${recipientId}/notifications`).doc(), {
      kind,
      rideId: ride.id,
      rideTitle: ride.title,
      rideStartsAt: new Date(ride.startsAt),
      timeZone: ride.timeZone,
      actorId,
      createdAt: new Date(getNow()),
      readAt: null,
    });
  }
}
