import { buildParticipation, buildProfile, buildRide } from '../records.js';
import { createSubscription } from './createFakeApi.js';

/** Returns a 120 km ride that started a moment ago. */
export function buildStartedRide(fields) {
  const now = Date.now();
  return buildRide({ status: 'started', startsAt: now, startedAt: now, km: 120, ...fields });
}

/** Returns the result of a check-in to that ride which crosses no level threshold. */
export function buildAward(fields) {
  return {
    method: 'location',
    checkedInAt: Date.now(),
    km: 120,
    earnedPoints: 130,
    totalPoints: 230,
    streakWeeks: 1,
    ...fields,
  };
}

/** Returns `api.rides` listeners in which the default profile has joined `ride`, with `others`. */
export function createJoinedRideApi(ride, { participationFields, others = [] } = {}) {
  const participation = buildParticipation(ride, buildProfile(), participationFields);
  return {
    subscribeToRide: createSubscription(ride),
    subscribeToMyParticipations: createSubscription([participation]),
    subscribeToParticipants: createSubscription([participation, ...others]),
  };
}
