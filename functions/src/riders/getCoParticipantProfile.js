import { isBlockedPair, readRecords, requireProfile, requireRide } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';

const SHARED_PROFILE_FIELDS = [
  'id',
  'displayName',
  'homeLocality',
  'ridingStyle',
  'discoverable',
  'primaryMotorcycleId',
  'points',
  'level',
  'totalKm',
  'checkedInRideCount',
  'organisedRideCount',
];

async function isRideMember(db, ride, profileId) {
  if (ride.guideId === profileId) return true;
  const participation = await db.doc(`rides/${ride.id}/participations/${profileId}`).get();
  return participation.exists;
}

/**
 * Returns `{ profile, motorcycles, availabilityKeys }` of a rider, discoverable or not, when both
 * that rider and the caller are participants or the guide of the ride. It holds no coordinates.
 */
export async function getCoParticipantProfile({ db }, caller, { rideId, profileId }) {
  const ride = requireRide(await db.doc(`rides/${rideId}`).get());
  const [isCallerMember, isRiderMember, isBlocked] = await Promise.all([
    isRideMember(db, ride, caller.profileId),
    isRideMember(db, ride, profileId),
    isBlockedPair(db, caller.profileId, profileId),
  ]);
  if (!isCallerMember || !isRiderMember || isBlocked) {
    throw createRefusal(
      'profile-private',
      `Profile ${caller.profileId} cannot read profile ${profileId} through ride ${rideId}`,
    );
  }

  const [profile, motorcycles, availability] = await Promise.all([
    requireProfile(db, profileId),
    readRecords(db.collection(`profiles/${profileId}/motorcycles`)),
    readRecords(db.collection(`profiles/${profileId}/availability`)),
  ]);
  return {
    profile: Object.fromEntries(SHARED_PROFILE_FIELDS.map((name) => [name, profile[name]])),
    motorcycles,
    availabilityKeys: availability.map(({ id }) => id),
  };
}
