import { findStartRefusal } from '@rafaga/domain';
import { readRecord, readRecords } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { addCheckIn, readAward } from './checkInAward.js';
import { throwIfRefused } from './throwIfRefused.js';

/** Starts the ride, notifies its riders, checks the organiser in and returns that award. */
export function startRide(dependencies, { profileId }, { rideId, position }) {
  const { db, getNow } = dependencies;

  return runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    if (ride.organiserId !== profileId) {
      throw createRefusal('not-organiser', `Profile ${profileId} does not organise ride ${rideId}`);
    }
    const participationsRef = rideRef.collection('participations');
    if (ride.startedAt !== null) {
      const participation = await readRecord(participationsRef.doc(profileId));
      return { result: await readAward(db, ride, participation) };
    }
    throwIfRefused(findStartRefusal(ride, position, getNow()), rideId);

    const [participations, profileSnapshot] = await Promise.all([
      readRecords(participationsRef),
      db.doc(`profiles/${profileId}`).get(),
    ]);
    const award = addCheckIn(dependencies, batch, { ride, profileSnapshot, method: 'location' });
    addNotifications(dependencies, batch, {
      kind: 'ride-started',
      ride,
      recipientIds: [
        ...participations.map((participation) => participation.profileId),
        ride.guideId,
      ],
      actorId: profileId,
    });
    return {
      rideChanges: { status: 'started', startedAt: new Date(award.checkedInAt) },
      result: award,
    };
  });
}
