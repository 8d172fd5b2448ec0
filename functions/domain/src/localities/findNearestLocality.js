import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '../geo/distance.js';
import { getLatitudes, getLocalityAt, getLongitudes } from './localityTable.js';

export function findNearestLocality(point) {
  const latitudes = getLatitudes();
  const longitudes = getLongitudes();
  let nearestIndex = 0;
  let nearestDistanceKm = Infinity;

  for (let index = 0; index < latitudes.length; index += 1) {
    const lat = latitudes[index];
    // The latitude difference is a lower bound, so most rows need no trigonometry.
    if (Math.abs(lat - point.lat) * KM_PER_LATITUDE_DEGREE >= nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(point, { lat, lng: longitudes[index] });
    if (distanceKm < nearestDistanceKm) {
      nearestIndex = index;
      nearestDistanceKm = distanceKm;
    }
  }
  return getLocalityAt(nearestIndex);
}
