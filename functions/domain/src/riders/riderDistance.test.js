import { getRiderDistanceKm, roundRiderDistance } from './riderDistance.js';

test.each([
  [0, 'under', 5],
  [4.9, 'under', 5],
  [5, 'about', 5],
  [7.5, 'about', 10],
  [12.4, 'about', 10],
  [298, 'about', 300],
])('%d km is shown as %s %d km', (distanceKm, precision, km) => {
  expect(roundRiderDistance(distanceKm)).toEqual({ precision, km });
});

test('a profile without search fields has no distance', () => {
  expect(getRiderDistanceKm({ lat: 36.72, lng: -4.42 }, {})).toBeNull();
});
