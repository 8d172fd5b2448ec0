import { getLeaveRefusal } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';

/** Returns `{ ride }`. Succeeds without a write when the caller is not a participant. */
export async function leaveRide({ db }, { profileId }, { rideId }) {
  await runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    const participationRef = rideRef.collection('participations').doc(profileId);
    if (!(await readRecord(participationRef))) return {};

    const reason = getLeaveRefusal(ride, profileId);
    if (reason) throw createRefusal(reason, `Profile ${profileId} cannot leave ride ${rideId}`);
    batch.delete(participationRef);
    return { rideChanges: { participantCount: ride.participantCount - 1 } };
  });
  return { ride: await readRecord(db.doc(`rides/${rideId}`)) };
}
