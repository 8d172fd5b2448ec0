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

/** Returns the distance from `origin` to the nearest point of `cell`, 0 when it is inside. */
function getCellDistanceKm(origin, cell) {
  const bounds = getCellBounds(cell);
  const [west, east] = bounds.lng;
  const meridians = origin.lng >= west && origin.lng <= east ? [origin.lng] : [west, east];
  return Math.min(...meridians.map((lng) => getMeridianDistanceKm(origin, lng, bounds.lat)));
}

/** Finer cells read fewer documents outside the circle, but need more queries. */
function getCellPrecision(radiusKm) {
  if (radiusKm <= 15) return MAX_CELL_PRECISION;
  return radiusKm <= 100 ? MIN_CELL_PRECISION + 1 : MIN_CELL_PRECISION;
}

/**
 * Returns disjoint geohash cells that, together with `excludedCells`, cover the circle.
 * A cell that contains an excluded cell is replaced by its children, so precisions can differ.
 */
export function getCoveringCells(origin, radiusKm, excludedCells = []) {
  const precision = getCellPrecision(radiusKm);

  function coverCell(cell) {
    const excludedDescendants = excludedCells.filter((excluded) => excluded.startsWith(cell));
    if (excludedDescendants.includes(cell)) return [];
    if (cell.length >= precision && excludedDescendants.length === 0) return [cell];
    return getChildCells(cell)
      .filter((child) => getCellDistanceKm(origin, child) <= radiusKm + TOLERANCE_KM)
      .flatMap(coverCell);
  }

  return coverCell('');
}
