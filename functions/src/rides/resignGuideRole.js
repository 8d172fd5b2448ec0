import { readRecord } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { assertScheduled } from './rideGuards.js';

/** Clears the caller's guide role and keeps their participation. For another rider it is a no-op. */
export async function resignGuideRole(dependencies, caller, { rideId }) {
  const { db } = dependencies;
  await runRideTransaction(db, rideId, async ({ ride, batch }) => {
    if (ride.guideId !== caller.profileId) return {};

    assertScheduled(ride);
    addNotifications(dependencies, batch, {
      kind: 'guide-resigned',
      ride,
      recipientIds: [ride.organiserId],
      actorId: caller.profileId,
    });
    return { rideChanges: { guideId: null, guideName: null } };
  });
  return { ride: await readRecord(db.doc(`rides/${rideId}`)) };
}
