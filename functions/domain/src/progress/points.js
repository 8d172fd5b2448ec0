import { getLevel } from './levels.js';
import { extendStreak } from './streak.js';

export const CHECK_IN_POINTS = 10;
export const POINTS_PER_KM = 1;
export const ORGANISER_POINTS = 25;

/** Returns the points that checking in to a ride of `km` earns. */
export function getCheckInPoints(km) {
  return CHECK_IN_POINTS + km * POINTS_PER_KM;
}

function addPoints(progress, amount) {
  const points = progress.points + amount;
  return { points, level: getLevel(points) };
}

/** Returns the profile fields that change when the rider checks in to a ride of `km`. */
export function getCheckInChanges(progress, km, now) {
  return {
    ...addPoints(progress, getCheckInPoints(km)),
    ...extendStreak(progress, now),
    totalKm: progress.totalKm + km,
    checkedInRideCount: progress.checkedInRideCount + 1,
  };
}

/** Returns the points that finishing `ride` earns its organiser. */
export function getOrganiserPoints(ride, participations) {
  const hasCheckedInRider = participations.some(
    ({ profileId, checkedInAt }) => profileId !== ride.organiserId && checkedInAt !== null,
  );
  return hasCheckedInRider ? ORGANISER_POINTS : 0;
}

/** Returns the organiser's profile fields that change when a ride finishes. */
export function getOrganiserChanges(progress, organiserPoints) {
  return {
    ...addPoints(progress, organiserPoints),
    organisedRideCount: progress.organisedRideCount + 1,
  };
}

/** Returns whether the check-in that produced `award` crossed a level threshold. */
export function isLevelUp({ earnedPoints, totalPoints }) {
  return getLevel(totalPoints) > getLevel(totalPoints - earnedPoints);
}
