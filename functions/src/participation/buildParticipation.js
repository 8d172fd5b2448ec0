import { Timestamp } from 'firebase-admin/firestore';
import { readMotorcycleCopy } from './readMotorcycleCopy.js';

/**
 * Returns the data of the document `rides/{ride.id}/participations/{profile.id}`.
 * The motorcycle is read from the garage because a trigger updates `profile.primaryMotorcycle` later.
 */
export async function buildParticipation(db, { ride, profile, now }) {
  const motorcycle = profile.primaryMotorcycleId
    ? await readMotorcycleCopy(db, profile.id, profile.primaryMotorcycleId)
    : null;

  return {
    rideId: ride.id,
    profileId: profile.id,
    joinedAt: Timestamp.fromMillis(now),
    checkedInAt: null,
    method: null,
    displayName: profile.displayName,
    level: profile.level,
    discoverable: profile.discoverable,
    motorcycle,
    rideStartsAt: Timestamp.fromMillis(ride.startsAt),
  };
}
