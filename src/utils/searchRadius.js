import { SEARCH_RADIUS_KM } from '@rafaga/domain';

export const RADIUS_STEP_KM = 5;

/** Returns the smallest radius that reaches `nearestRide`, or twice `radiusKm` when there is none. */
export function getWidenedRadius(radiusKm, nearestRide) {
  const targetKm = nearestRide ? nearestRide.distanceKm : 2 * radiusKm;
  return Math.min(Math.ceil(targetKm / RADIUS_STEP_KM) * RADIUS_STEP_KM, SEARCH_RADIUS_KM.max);
}
