import { isRideExpired } from '@rafaga/domain';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { prepareCancellation } from '../rides/prepareCancellation.js';

/** Cancels a ride whose start window has closed. */
export function expireRide(dependencies, rideId) {
  return runRideTransaction(dependencies.db, rideId, async (transaction) => {
    if (!isRideExpired(transaction.ride, dependencies.getNow())) return {};
    return prepareCancellation(dependencies, transaction, { cancelReason: 'not-started' });
  });
}
