import { HOUR_MS } from '../common/time.js';
import { getDistanceKm } from './distance.js';
import { getRideWindow } from './rideWindow.js';

const LISTED_AFTER_START_MS = 2 * HOUR_MS;
const LISTED_AFTER_CANCELLATION_MS = 24 * HOUR_MS;

export function isRideListed(ride, now) {
  if (ride.status === 'cancelled') return now < ride.cancelledAt + LISTED_AFTER_CANCELLATION_MS;
  return ride.status !== 'finished' && now <= ride.startsAt + LISTED_AFTER_START_MS;
}

/**
 * Returns the inclusive `startsAt` range, in milliseconds, of the rides that a window can list.
 * It reaches into the past because started and cancelled rides stay listed.
 */
export function getStartsAtRange(windowId, now) {
  const { start, end } = getRideWindow(windowId, now);
  const earliestListed = now - LISTED_AFTER_CANCELLATION_MS;
  return {
    min: windowId === 'thisWeekend' ? Math.max(start.getTime(), earliestListed) : earliestListed,
    max: end.getTime(),
  };
}

/** Orders rides that have `distanceKm` by distance, then start time, then id. */
export function compareRides(first, second) {
  return (
    first.distanceKm - second.distanceKm ||
    first.startsAt - second.startsAt ||
    (first.id < second.id ? -1 : 1)
  );
}

/** Returns the listed rides that match the filters, sorted, each with `distanceKm` from `origin`. */
export function filterRides(rides, { origin, radiusKm, windowId, tags, now }) {
  const { min, max } = getStartsAtRange(windowId, now);
  return rides
    .filter((ride) => ride.startsAt >= min && ride.startsAt <= max && isRideListed(ride, now))
    .filter((ride) => tags.length === 0 || tags.some((tag) => ride.tags.includes(tag)))
    .map((ride) => ({
      ...ride,
      distanceKm: getDistanceKm(origin, { lat: ride.startLat, lng: ride.startLng }),
    }))
    .filter((ride) => ride.distanceKm <= radiusKm)
    .sort(compareRides);
}
