import { isRideExpired } from '@rafaga/domain';
import { readRecords } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { filterExistingProfileIds } from './filterExistingProfileIds.js';

/** Cancels a ride whose start window has closed, and notifies its riders. */
export function expireRide(dependencies, rideId) {
  const { db, getNow } = dependencies;

  return runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    const now = getNow();
    if (!isRideExpired(ride, now)) return {};

    const participations = await readRecords(rideRef.collection('participations'));
    const profileIds = participations.map((participation) => participation.profileId);
    const recipientIds = await filterExistingProfileIds(db, [...profileIds, ride.guideId]);
    addNotifications(dependencies, batch, { kind: 'ride-expired', ride, recipientIds });
    return {
      rideChanges: { status: 'cancelled', cancelReason: 'not-started', cancelledAt: new Date(now) },
    };
  });
}
