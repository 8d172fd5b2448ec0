import { readRecord } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { prepareCancellation } from './prepareCancellation.js';
import { assertOrganiser, assertScheduled } from './rideGuards.js';

export async function cancelRide(dependencies, caller, { rideId }) {
  const { db } = dependencies;
  await runRideTransaction(db, rideId, async (transaction) => {
    const { ride } = transaction;
    assertOrganiser(ride, caller.profileId);
    if (ride.status === 'cancelled') return {};

    assertScheduled(ride);
    return prepareCancellation(dependencies, transaction, {
      cancelReason: 'organiser',
      actorId: caller.profileId,
    });
  });
  return { ride: await readRecord(db.doc(`rides/${rideId}`)) };
}
