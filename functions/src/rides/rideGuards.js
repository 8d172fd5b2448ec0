import { getStartTimeIssue } from '@rafaga/domain';
import { isBlockedPair, readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';

export function assertOrganiser(ride, profileId) {
  if (ride.organiserId !== profileId) {
    throw createRefusal('not-organiser', `Profile ${profileId} does not organise ride ${ride.id}`);
  }
}

export function assertScheduled(ride) {
  if (ride.status !== 'scheduled') {
    throw createRefusal('ride-not-editable', `Ride ${ride.id} has status ${ride.status}`);
  }
}

export function assertStartTime(startsAt, now) {
  const issue = getStartTimeIssue(startsAt, now);
  if (issue) throw createRefusal(issue, `startsAt ${startsAt} is out of range at time ${now}`);
}

/**
 * Returns the name of the guide, who must be a discoverable follower or past co-rider of the
 * organiser. Every failure has one reason, so a refusal discloses nothing about a hidden profile.
 */
export async function requireGuideName(db, { organiserId, guideId }) {
  if (guideId === null) return null;

  const [guide, follow, coRider, isBlocked] = await Promise.all([
    readRecord(db.doc(`profiles/${guideId}`)),
    readRecord(db.doc(`follows/${guideId}_${organiserId}`)),
    readRecord(db.doc(`profiles/${organiserId}/coRiders/${guideId}`)),
    isBlockedPair(db, organiserId, guideId),
  ]);
  const isKnown = follow !== null || coRider !== null;
  if (!guide?.discoverable || !isKnown || isBlocked) {
    throw createRefusal('guide-not-eligible', `Profile ${guideId} cannot guide for ${organiserId}`);
  }
  return guide.displayName;
}
