import { addNotifications } from '../notifications/addNotifications.js';
import { readParticipantIds } from './readParticipantIds.js';

/**
 * Prepares the cancellation of a scheduled ride inside `runRideTransaction`: notifies the
 * participants and the guide, except `actorId`, and returns `{ rideChanges }`.
 * `cancelReason` is `organiser`, `not-started` or `account-deleted`.
 */
export async function prepareCancellation(
  dependencies,
  { ride, rideRef, batch },
  { cancelReason, actorId = null },
) {
  addNotifications(dependencies, batch, {
    kind: cancelReason === 'not-started' ? 'ride-expired' : 'ride-cancelled',
    ride,
    recipientIds: [...(await readParticipantIds(rideRef)), ride.guideId],
    actorId,
  });
  const cancelledAt = new Date(dependencies.getNow());
  return { rideChanges: { status: 'cancelled', cancelledAt, cancelReason } };
}
