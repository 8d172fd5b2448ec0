import { getLeaveRefusal } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { withParticipantCount } from './withParticipantCount.js';

/** Returns `{ ride }`. Succeeds without a write when the caller is not a participant. */
export function leaveRide({ db }, { profileId }, { rideId }) {
  return runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    const participationRef = rideRef.collection('participations').doc(profileId);
    if (!(await readRecord(participationRef))) return { result: { ride } };

    const reason = getLeaveRefusal(ride, profileId);
    if (reason) throw createRefusal(reason, `Profile ${profileId} cannot leave ride ${rideId}`);
    batch.delete(participationRef);

    const participantCount = ride.participantCount - 1;
    return {
      rideChanges: { participantCount },
      result: { ride: withParticipantCount(ride, participantCount) },
    };
  });
}
