import { findStartRefusal } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { readParticipantIds } from '../rides/readParticipantIds.js';
import { assertOrganiser } from '../rides/rideGuards.js';
import { addCheckIn, readAward } from './checkInAward.js';
import { throwIfRefused } from './throwIfRefused.js';

/** Starts the ride, notifies its riders, checks the organiser in and returns that award. */
export function startRide(dependencies, { profileId }, { rideId, position }) {
  const { db, getNow } = dependencies;

  return runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    assertOrganiser(ride, profileId);
    if (ride.startedAt !== null) {
      const participation = await readRecord(rideRef.collection('participations').doc(profileId));
      return { result: await readAward(db, ride, participation) };
    }
    throwIfRefused(findStartRefusal(ride, position, getNow()), rideId);

    const profileSnapshot = await db.doc(`profiles/${profileId}`).get();
    const award = addCheckIn(dependencies, batch, { ride, profileSnapshot, method: 'location' });
    addNotifications(dependencies, batch, {
      kind: 'ride-started',
      ride,
      recipientIds: [...(await readParticipantIds(rideRef)), ride.guideId],
      actorId: profileId,
    });
    return {
      rideChanges: { status: 'started', startedAt: new Date(award.checkedInAt) },
      result: award,
    };
  });
}
