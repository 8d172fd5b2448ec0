import {
  CHECK_IN_POINTS,
  getCheckInChanges,
  getCheckInPoints,
  POINTS_PER_KM,
  toRecord,
  withProfileDefaults,
} from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { addPointsEvent, getPointsEventRef } from './pointsEvents.js';

/** An award is the result of `checkIn` and `startRide`. */
function buildAward(ride, { method, checkedInAt }, { totalPoints, streakWeeks }) {
  const earnedPoints = getCheckInPoints(ride.km);
  return { method, checkedInAt, km: ride.km, earnedPoints, totalPoints, streakWeeks };
}

/**
 * Adds a check-in with its points to `writer` (a batch or a transaction) and returns the award.
 * The commit fails if the profile has changed since `profileSnapshot` was read.
 */
export function addCheckIn({ db, getNow }, writer, { ride, profileSnapshot, method }) {
  const profileId = profileSnapshot.id;
  if (!profileSnapshot.exists) {
    throw createRefusal('profile-not-found', `Profile ${profileId} does not exist`);
  }
  const now = getNow();
  const changes = getCheckInChanges(withProfileDefaults(toRecord(profileSnapshot)), ride.km, now);
  writer.update(profileSnapshot.ref, changes, { lastUpdateTime: profileSnapshot.updateTime });

  const participationRef = db.doc(`rides/${ride.id}/participations/${profileId}`);
  writer.update(participationRef, { checkedInAt: new Date(now), method });

  // The check-in event keeps the resulting totals, so that a replay returns the same award.
  const totals = { totalPoints: changes.points, streakWeeks: changes.streakWeeks };
  const event = { rideId: ride.id, profileId, at: new Date(now) };
  addPointsEvent(db, writer, { ...event, kind: 'checkin', amount: CHECK_IN_POINTS, ...totals });
  addPointsEvent(db, writer, { ...event, kind: 'km', amount: ride.km * POINTS_PER_KM });

  return buildAward(ride, { method, checkedInAt: now }, totals);
}

/** Returns the award of a `participation` that is already checked in. */
export async function readAward(db, ride, participation) {
  const { profileId } = participation;
  const event = await readRecord(
    getPointsEventRef(db, { rideId: ride.id, profileId, kind: 'checkin' }),
  );
  return buildAward(ride, participation, event);
}
