import { FieldValue } from 'firebase-admin/firestore';
import { readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { assertOrganiser, assertScheduled } from './rideGuards.js';

/** Removes a participant, who cannot rejoin the ride and loses its guide role. */
export async function removeParticipant(dependencies, caller, { rideId, profileId }) {
  const { db } = dependencies;
  await runRideTransaction(db, rideId, async ({ ride, rideRef, batch }) => {
    assertOrganiser(ride, caller.profileId);
    if (profileId === ride.organiserId) {
      throw createRefusal('organiser-cannot-leave', `Profile ${profileId} organises ${rideId}`);
    }
    const participationRef = rideRef.collection('participations').doc(profileId);
    if (!(await participationRef.get()).exists) return {};

    assertScheduled(ride);
    batch.delete(participationRef);
    batch.set(
      rideRef.collection('private').doc('removals'),
      { profileIds: FieldValue.arrayUnion(profileId) },
      { merge: true },
    );
    addNotifications(dependencies, batch, {
      kind: 'participant-removed',
      ride,
      recipientIds: [profileId],
      actorId: caller.profileId,
    });
    const guideChanges = ride.guideId === profileId ? { guideId: null, guideName: null } : {};
    return { rideChanges: { participantCount: ride.participantCount - 1, ...guideChanges } };
  });
  return { ride: await readRecord(db.doc(`rides/${rideId}`)) };
}
