import fc from 'fast-check';
import { getDistanceKm } from './distance.js';
import { getApproximatePoint, getGeohashFields } from './geohash.js';

const pointInSpain = fc.record({
  lat: fc.integer({ min: 276_000, max: 438_000 }).map((value) => value / 10_000),
  lng: fc.integer({ min: -182_000, max: 44_000 }).map((value) => value / 10_000),
});

test('returns the cell of a point at three precisions', () => {
  expect(getGeohashFields({ lat: 42.605, lng: -5.603 })).toEqual({
    geohash3: 'ezs',
    geohash4: 'ezs4',
    geohash5: 'ezs42',
  });
});

test('gives two garages 300 m apart in one cell the same approximate point', () => {
  expect(getApproximatePoint({ lat: 37.38, lng: -5.99 })).toEqual(
    getApproximatePoint({ lat: 37.3827, lng: -5.99 }),
  );
});

test('keeps the approximate point in the cell of the exact point', () => {
  const property = fc.property(pointInSpain, (point) => {
    expect(getGeohashFields(getApproximatePoint(point))).toEqual(getGeohashFields(point));
  });
  fc.assert(property, { seed: 1 });
});

test('moves a point by less than the smallest search radius', () => {
  const property = fc.property(pointInSpain, (point) => {
    expect(getDistanceKm(point, getApproximatePoint(point))).toBeLessThan(3.3);
  });
  fc.assert(property, { seed: 1 });
});
