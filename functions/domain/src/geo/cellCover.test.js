import fc from 'fast-check';
import { getCoveringCells } from './cellCover.js';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance.js';
import { getGeohashFields } from './geohash.js';
import { getNextRadiusStep } from './radiusSteps.js';

const SEVILLA = { lat: 37.3886, lng: -5.9953 };

const createDegrees = (max) =>
  fc.integer({ min: -max * 1000, max: max * 1000 }).map((value) => value / 1000);
const anyOrigin = fc.record({ lat: createDegrees(75), lng: createDegrees(180) });
const anyRadiusKm = fc.integer({ min: 5, max: 300 });

function coverInSteps(origin, radiusKm) {
  const cells = [];
  for (let stepKm = 0; stepKm < radiusKm;) {
    stepKm = getNextRadiusStep(stepKm, radiusKm);
    cells.push(...getCoveringCells(origin, stepKm, cells));
  }
  return cells;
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
  const cells = coverInSteps(origin, radiusKm);
  return listPointsInCircle(origin, radiusKm).filter((point) => {
    const { geohash5 } = getGeohashFields(point);
    return cells.filter((cell) => geohash5.startsWith(cell)).length !== 1;
  });
}

test('the steps cover every point of a circle with exactly one cell', () => {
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

test('uses only the precisions that documents store', () => {
  const precisions = new Set(coverInSteps(SEVILLA, 300).map((cell) => cell.length));
  expect(precisions).toEqual(new Set([3, 4, 5]));
});

test('returns no cell when the circle is already covered', () => {
  expect(getCoveringCells(SEVILLA, 50, getCoveringCells(SEVILLA, 50))).toEqual([]);
});
