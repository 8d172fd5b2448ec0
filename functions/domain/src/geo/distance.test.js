import { getDistanceKm } from './distance.js';

const SEVILLA = { lat: 37.3886, lng: -5.9953 };
const MALAGA = { lat: 36.7213, lng: -4.4214 };

test('measures the great-circle distance from Sevilla to Málaga', () => {
  expect(getDistanceKm(SEVILLA, MALAGA)).toBeCloseTo(158.2, 1);
});

test('is 0 from a point to itself', () => {
  expect(getDistanceKm(SEVILLA, SEVILLA)).toBe(0);
});

test('is half the circumference between antipodes', () => {
  const antipode = { lat: -SEVILLA.lat, lng: SEVILLA.lng + 180 };
  expect(getDistanceKm(SEVILLA, antipode)).toBeCloseTo(20015, 0);
});
