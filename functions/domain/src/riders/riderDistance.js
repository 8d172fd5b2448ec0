import { getDistanceKm } from '../geo/distance.js';

const DISTANCE_STEP_KM = 5;

/** Returns the distance to a rider's approximate garage, or null before the trigger has set it. */
export function getRiderDistanceKm(origin, { garageLat = null, garageLng }) {
  return garageLat === null ? null : getDistanceKm(origin, { lat: garageLat, lng: garageLng });
}

/** Returns how a distance to a rider is shown: `under` 5 km, or `about` a multiple of 5 km. */
export function roundRiderDistance(distanceKm) {
  if (distanceKm < DISTANCE_STEP_KM) return { precision: 'under', km: DISTANCE_STEP_KM };
  return { precision: 'about', km: Math.round(distanceKm / DISTANCE_STEP_KM) * DISTANCE_STEP_KM };
}
