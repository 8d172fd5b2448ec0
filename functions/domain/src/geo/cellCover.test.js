import fc from 'fast-check';
import { getCellDistanceKm, splitCells } from './cellCover.js';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance.js';
import { getGeohashFields } from './geohash.js';

const SEVILLA = { lat: 37.3886, lng: -5.9953 };

const createDegrees = (max) =>
  fc.integer({ min: -max * 1000, max: max * 1000 }).map((value) => value / 1000);
const anyOrigin = fc.record({ lat: createDegrees(75), lng: createDegrees(180) });
const anyRadiusKm = fc.integer({ min: 5, max: 300 });

function listTouchingCells(origin, radiusKm, isTooCoarse = () => false) {
  return splitCells([''], { origin, radiusKm }, isTooCoarse).filter(
    (cell) => getCellDistanceKm(origin, cell) <= radiusKm,
  );
}

/** Returns the points of a 31 × 31 grid around `origin` that lie in the circle. */
function listPointsInCircle(origin, radiusKm) {
  const latRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const fractions = Array.from({ length: 31 }, (_, index) => index / 15 - 1);
  return fractions
    .flatMap((x) =>
      fractions.map((y) => ({
        lat: origin.lat + y * latRadius,
        lng: ((origin.lng + x * lngRadius + 540) % 360) - 180,
      })),
    )
    .filter((point) => getDistanceKm(origin, point) <= radiusKm);
}

function listMiscoveredPoints(origin, radiusKm) {
  const cells = listTouchingCells(origin, radiusKm);
  return listPointsInCircle(origin, radiusKm).filter((point) => {
    const { geohash5 } = getGeohashFields(point);
    return cells.filter((cell) => geohash5.startsWith(cell)).length !== 1;
  });
}

test('every point of a circle is in exactly one cell that touches it', () => {
  const property = fc.property(anyOrigin, anyRadiusKm, (origin, radiusKm) => {
    expect(listMiscoveredPoints(origin, radiusKm)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['the prime meridian', { lat: 39.98, lng: 0 }],
  ['the antimeridian', { lat: -16.8, lng: 179.99 }],
])('covers a circle across %s', (_, origin) => {
  expect(listMiscoveredPoints(origin, 120)).toEqual([]);
});

test.each([
  { radiusKm: 10, expected: 5 },
  { radiusKm: 100, expected: 4 },
  { radiusKm: 300, expected: 3 },
])('splits a circle of $radiusKm km into $expected-character cells', ({ radiusKm, expected }) => {
  const precisions = new Set(listTouchingCells(SEVILLA, radiusKm).map((cell) => cell.length));
  expect(precisions).toEqual(new Set([expected]));
});

test('splits a cell that is too coarse down to 5 characters and no further', () => {
  const { geohash5 } = getGeohashFields(SEVILLA);
  const isTooCoarse = (cell) => geohash5.startsWith(cell);
  expect(listTouchingCells(SEVILLA, 300, isTooCoarse)).toContain(geohash5);
});

test('keeps a cell outside the circle whole', () => {
  expect(splitCells(['u'], { origin: SEVILLA, radiusKm: 50 }, () => true)).toEqual(['u']);
});
