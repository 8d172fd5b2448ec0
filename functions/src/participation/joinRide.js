import { getJoinRefusal, toRecord } from '@rafaga/domain';
import { isBlockedPair, requireProfile, requireRide } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { syncParticipationCopies } from '../profiles/syncNewCopies.js';
import { buildParticipation } from './buildParticipation.js';

/** Reads the ride, the rider's participation and the removal list from one consistent snapshot. */
async function readJoinState(db, rideId, profileId) {
  const [ride, participation, removals] = await db.getAll(
    db.doc(`rides/${rideId}`),
    db.doc(`rides/${rideId}/participations/${profileId}`),
    db.doc(`rides/${rideId}/private/removals`),
  );
  return {
    ride: requireRide(ride),
    participation: participation.exists ? toRecord(participation) : null,
    isRemoved: removals.exists && removals.get('profileIds').includes(profileId),
  };
}

/** An attempt reads only the ride: each further read widens the window for a conflict. */
function addParticipation(db, participationData) {
  const { rideId, profileId } = participationData;
  return runRideTransaction(db, rideId, ({ ride, rideRef, batch }) => {
    const reason = getJoinRefusal(ride);
    if (reason) throw createRefusal(reason, `Ride ${rideId} accepts no participant: ${reason}`);

    // The start time may have been edited since `participationData` was built.
    const rideStartsAt = new Date(ride.startsAt);
    const participationRef = rideRef.collection('participations').doc(profileId);
    batch.create(participationRef, { ...participationData, rideStartsAt });
    return { rideChanges: { participantCount: ride.participantCount + 1 } };
  });
}

/**
 * Returns the stored `{ ride, participation }`, also for a repeated request in any ride status.
 * `participation` is null only when a concurrent leave or removal has already deleted it.
 */
export async function joinRide(dependencies, { profileId }, { rideId }) {
  const { db, getNow } = dependencies;
  const { ride, participation, isRemoved } = await readJoinState(db, rideId, profileId);
  if (participation) {
    // The first request may have stopped between its commit and its sync.
    await syncParticipationCopies(dependencies, { rideId, profileId });
    return { ride, participation };
  }

  if (isRemoved) {
    throw createRefusal('removed-from-ride', `Profile ${profileId} was removed from ${rideId}`);
  }
  if (await isBlockedPair(db, profileId, ride.organiserId)) {
    throw createRefusal('join-blocked', `A block exists between ${profileId} and the organiser`);
  }
  const profile = await requireProfile(db, profileId);
  const participationData = await buildParticipation(db, { ride, profile, now: getNow() });

  // A concurrent duplicate of this request makes the write fail, so the stored state decides.
  const writeError = await addParticipation(db, participationData).catch((error) => error);
  await syncParticipationCopies(dependencies, { rideId, profileId });
  const storedState = await readJoinState(db, rideId, profileId);
  if (!storedState.participation && writeError) throw writeError;
  return { ride: storedState.ride, participation: storedState.participation };
}
