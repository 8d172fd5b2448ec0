import { getDistanceKm, RADIANS_PER_DEGREE } from './distance.js';
import { getCellBounds, getChildCells, MAX_CELL_PRECISION, MIN_CELL_PRECISION } from './geohash.js';

/** Absorbs floating-point error for a point that lies on both a cell edge and the circle. */
const TOLERANCE_KM = 0.001;

function clampToRange(value, [min, max]) {
  return Math.min(max, Math.max(min, value));
}

function getMeridianDistanceKm(origin, lng, latRange) {
  // A great circle bends poleward, so the nearest point of a meridian is not at `origin.lat`.
  const lngCosine = Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE);
  const nearestLat =
    Math.atan2(Math.tan(origin.lat * RADIANS_PER_DEGREE), lngCosine) / RADIANS_PER_DEGREE;
  return getDistanceKm(origin, { lat: clampToRange(nearestLat, latRange), lng });
}

/** Returns a lower bound, tight to `TOLERANCE_KM`, on the distance from `origin` to `cell`. */
export function getCellDistanceKm(origin, cell) {
  const bounds = getCellBounds(cell);
  const [west, east] = bounds.lng;
  const meridians = origin.lng >= west && origin.lng <= east ? [origin.lng] : [west, east];
  const distancesKm = meridians.map((lng) => getMeridianDistanceKm(origin, lng, bounds.lat));
  return Math.min(...distancesKm) - TOLERANCE_KM;
}

/** Finer cells read fewer documents outside the circle, but need more queries. */
function getCellPrecision(radiusKm) {
  if (radiusKm <= 15) return MAX_CELL_PRECISION;
  return radiusKm <= 100 ? MIN_CELL_PRECISION + 1 : MIN_CELL_PRECISION;
}

/**
 * Splits those of `cells` that touch `circle` (`{ origin, radiusKm }`) down to the precision at
 * which they are queried, and further while `isTooCoarse(cell)`. The result covers the same area.
 */
export function splitCells(cells, circle, isTooCoarse) {
  const shouldSplit = (cell) =>
    cell.length < MAX_CELL_PRECISION &&
    getCellDistanceKm(circle.origin, cell) <= circle.radiusKm &&
    (cell.length < getCellPrecision(circle.radiusKm) || isTooCoarse(cell));

  return cells.flatMap((cell) =>
    shouldSplit(cell) ? splitCells(getChildCells(cell), circle, isTooCoarse) : [cell],
  );
}
