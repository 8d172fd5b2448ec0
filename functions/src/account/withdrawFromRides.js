import { readRecords } from '../common/readRecords.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { leaveRide } from '../participation/leaveRide.js';
import { prepareCancellation } from '../rides/prepareCancellation.js';
import { resignGuideRole } from '../rides/resignGuideRole.js';
import { updateMatches, writeMatches } from './writeMatches.js';

const ANONYMOUS_PARTICIPANT = {
  profileId: null,
  displayName: null,
  level: 1,
  discoverable: false,
  motorcycle: null,
};

function readScheduledRides(ridesQuery) {
  return readRecords(ridesQuery.where('status', '==', 'scheduled'));
}

async function cancelOrganisedRides(dependencies, profileId) {
  const { db } = dependencies;
  const organisedRides = db.collection('rides').where('organiserId', '==', profileId);
  const cancellation = { cancelReason: 'account-deleted', actorId: profileId };

  for (const { id } of await readScheduledRides(organisedRides)) {
    await runRideTransaction(db, id, (transaction) =>
      transaction.ride.status === 'scheduled'
        ? prepareCancellation(dependencies, transaction, cancellation)
        : {},
    );
  }
  // `notes` is free text, where organisers write their name and phone number.
  await updateMatches(organisedRides, { organiserId: null, organiserName: null, notes: '' });
}

async function clearGuideRoles(dependencies, profileId) {
  const guidedRides = dependencies.db.collection('rides').where('guideId', '==', profileId);

  for (const { id } of await readScheduledRides(guidedRides)) {
    await resignGuideRole(dependencies, { profileId }, { rideId: id });
  }
  await updateMatches(guidedRides, { guideId: null, guideName: null });
}

async function removeParticipations(dependencies, profileId) {
  const { db } = dependencies;
  const participations = db.collectionGroup('participations').where('profileId', '==', profileId);

  for (const { rideId } of await readRecords(participations)) {
    const ride = await db.doc(`rides/${rideId}`).get();
    if (ride.get('status') === 'scheduled') {
      await leaveRide(dependencies, { profileId }, { rideId });
    }
  }
  // The document id is the profile id, so the remaining participations move to random ids.
  await writeMatches(participations, (batch, snapshot) => {
    batch.create(snapshot.ref.parent.doc(), { ...snapshot.data(), ...ANONYMOUS_PARTICIPANT });
    batch.delete(snapshot.ref, { exists: true });
  });
}

/** Cancels or leaves a rider's scheduled rides, and strips their name and id from all others. */
export async function withdrawFromRides(dependencies, profileId) {
  await cancelOrganisedRides(dependencies, profileId);
  await clearGuideRoles(dependencies, profileId);
  await removeParticipations(dependencies, profileId);
}
