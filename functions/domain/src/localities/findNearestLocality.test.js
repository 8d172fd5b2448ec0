import fc from 'fast-check';
import { getDistanceKm } from '../geo/distance.js';
import { findNearestLocality } from './findNearestLocality.js';
import { getLatitudes, getLocalityAt } from './localityTable.js';

test.each([
  ['Ronda', { lat: 36.745, lng: -5.16 }],
  ['Santa Cruz de Tenerife', { lat: 28.466, lng: -16.25 }],
])('finds %s from a point in its centre', (expectedName, point) => {
  expect(findNearestLocality(point).name).toBe(expectedName);
});

test('equals a brute-force scan, in Spain and abroad', () => {
  const localities = getLatitudes().map((_, index) => getLocalityAt(index));
  const anyPoint = fc.record({
    lat: fc.integer({ min: 2500, max: 5000 }).map((value) => value / 100),
    lng: fc.integer({ min: -2000, max: 1000 }).map((value) => value / 100),
  });
  const property = fc.property(anyPoint, (point) => {
    const distancesKm = localities.map((locality) => getDistanceKm(point, locality));
    expect(getDistanceKm(point, findNearestLocality(point))).toBe(Math.min(...distancesKm));
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
