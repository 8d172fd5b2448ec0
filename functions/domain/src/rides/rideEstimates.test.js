import { estimateRidingMinutes, estimateRouteKm, isNearGarage } from './rideEstimates.js';

const START = { lat: 37, lng: -4 };

test('sums the legs of a route in their order', () => {
  expect(estimateRouteKm([START, { lat: 37.5, lng: -4 }, START])).toBe(111);
});

test('has no distance estimate for a route without stops', () => {
  expect(estimateRouteKm([START])).toBeNull();
});

test('estimates at least 1 km', () => {
  expect(estimateRouteKm([START, START])).toBe(1);
});

test.each([
  [1, 5],
  [50, 60],
  [66, 80],
  [168, 200],
])('estimates %d km as %d minutes', (km, minutes) => {
  expect(estimateRidingMinutes(km)).toBe(minutes);
});

test.each([
  ['489 m', 37.0044, true],
  ['511 m', 37.0046, false],
])('compares a garage %s from the start with the 500 m radius', (_, lat, expected) => {
  expect(isNearGarage(START, { lat, lng: -4 })).toBe(expected);
});
