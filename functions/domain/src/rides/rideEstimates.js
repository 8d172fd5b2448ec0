import { getDistanceKm } from '../geo/index.js';
import { RIDE_BOUNDS } from './rideSchema.js';

const AVERAGE_SPEED_KMH = 50;
const MINUTE_STEP = 5;
const GARAGE_WARNING_RADIUS_KM = 0.5;

/** Returns the summed straight-line legs in whole kilometres, or null for a route with no leg. */
export function estimateRouteKm(points) {
  if (points.length < 2) return null;
  const legsKm = points.slice(1).map((point, index) => getDistanceKm(points[index], point));
  const totalKm = legsKm.reduce((sum, legKm) => sum + legKm);
  return Math.max(RIDE_BOUNDS.km.min, Math.round(totalKm));
}

export function estimateRidingMinutes(km) {
  const stepCount = Math.round((km * 60) / AVERAGE_SPEED_KMH / MINUTE_STEP);
  return Math.max(RIDE_BOUNDS.minutes.min, stepCount * MINUTE_STEP);
}

/** Returns whether publishing `start` would disclose where the organiser's garage is. */
export function isNearGarage(start, garagePoint) {
  return getDistanceKm(start, garagePoint) <= GARAGE_WARNING_RADIUS_KM;
}
