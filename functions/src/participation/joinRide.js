import { getJoinRefusal, toRecord } from '@rafaga/domain';
import { isBlockedPair, readRecord, requireProfile } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { buildParticipation } from './buildParticipation.js';
import { withParticipantCount } from './withParticipantCount.js';

async function assertCanJoin(db, ride, profileId) {
  const reason = getJoinRefusal(ride);
  if (reason) throw createRefusal(reason, `Ride ${ride.id} accepts no participant: ${reason}`);

  const [removals, isBlocked] = await Promise.all([
    readRecord(db.doc(`rides/${ride.id}/private/removals`)),
    isBlockedPair(db, profileId, ride.organiserId),
  ]);
  if (removals?.profileIds.includes(profileId)) {
    throw createRefusal('removed-from-ride', `Profile ${profileId} was removed from ${ride.id}`);
  }
  if (isBlocked) {
    throw createRefusal('join-blocked', `A block exists between ${profileId} and the organiser`);
  }
}

/** Returns `{ ride, participation }`. An existing participation is returned whatever the status. */
export async function joinRide({ db, getNow }, { profileId }, { rideId }) {
  const profile = await requireProfile(db, profileId);

  return runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    const participationRef = rideRef.collection('participations').doc(profileId);
    const existingParticipation = await readRecord(participationRef);
    if (existingParticipation) return { result: { ride, participation: existingParticipation } };

    await assertCanJoin(db, ride, profileId);
    const participationData = await buildParticipation(db, { ride, profile, now: getNow() });
    batch.set(participationRef, participationData);

    const participantCount = ride.participantCount + 1;
    return {
      rideChanges: { participantCount },
      result: {
        ride: withParticipantCount(ride, participantCount),
        participation: toRecord({ id: profileId, data: () => participationData }),
      },
    };
  });
}
