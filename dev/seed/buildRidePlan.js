import {
  DAY_MS,
  estimateRidingMinutes,
  getDistanceKm,
  MADRID_TIME_ZONE,
  MINUTE_MS,
  fromWallClock,
  rideInputSchema,
  toWallClock,
} from '@rafaga/domain';
import { findLocality, findRoutePoint } from './findPoint.js';
import { RIDERS, TEST_LOGIN_ID } from './riders.js';
import { ROUTES } from './routes.js';

const START_TIME_STEP_MS = 5 * MINUTE_MS;

function getStartTime({ dayOffset, clockTime, startOffsetMs }, now) {
  if (clockTime === null) {
    return Math.floor((now + startOffsetMs) / START_TIME_STEP_MS) * START_TIME_STEP_MS;
  }
  const { date } = toWallClock(now + dayOffset * DAY_MS, MADRID_TIME_ZONE);
  return fromWallClock({ date, clockTime }, MADRID_TIME_ZONE);
}

/** Returns who joins besides the organiser: the guide, the test login, then the nearest riders. */
function selectRiderIds({ organiserId, guideId, hasTestLogin, joinedCount }, start) {
  const getHomeDistanceKm = (rider) => getDistanceKm(findLocality(rider.home), start);
  const nearestIds = RIDERS.filter(({ id }) => id !== TEST_LOGIN_ID)
    .map((rider) => ({ id: rider.id, distanceKm: getHomeDistanceKm(rider) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ id }) => id);
  const candidateIds = [organiserId, guideId, hasTestLogin && TEST_LOGIN_ID, ...nearestIds];
  return [...new Set(candidateIds.filter(Boolean))].slice(1, joinedCount);
}

/** Adds to `plan` the `input` of `createRide` and the `riderIds` who join. */
export function buildRidePlan(plan, now) {
  const { routeKey, dayOffset, riderLimit, guideId } = plan;
  const { pointNames, ...route } = ROUTES[routeKey];
  const [start, ...stops] = pointNames.map(findRoutePoint);
  const input = rideInputSchema.parse({
    ...route,
    rideId: dayOffset < 0 ? `${routeKey}-past` : `${routeKey}-${dayOffset}`,
    startsAt: getStartTime(plan, now),
    start,
    stops,
    riderLimit,
    minutes: estimateRidingMinutes(route.km),
    guideId,
  });
  return { ...plan, input, riderIds: selectRiderIds(plan, start) };
}
