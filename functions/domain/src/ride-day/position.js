import { getDistanceKm } from '../geo/index.js';

export const START_RADIUS_METERS = 300;

/** Returns why `position` does not prove presence at the start of `ride`, or null when it does. */
export function findPositionRefusal(ride, position) {
  if (position.accuracy > START_RADIUS_METERS) return { reason: 'position-imprecise' };

  const start = { lat: ride.startLat, lng: ride.startLng };
  const distanceMeters = getDistanceKm(position, start) * 1000;
  if (distanceMeters <= START_RADIUS_METERS) return null;
  // A refused distance is never rounded down to the radius itself.
  return {
    reason: 'too-far',
    distanceMeters: Math.max(Math.round(distanceMeters), START_RADIUS_METERS + 1),
  };
}
