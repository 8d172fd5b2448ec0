import { getTimeZone } from './timeZone.js';

test.each([
  ['Sevilla', { lat: 37.39, lng: -5.99 }, 'Europe/Madrid'],
  ['Melilla', { lat: 35.29, lng: -2.94 }, 'Europe/Madrid'],
  ['Tenerife', { lat: 28.47, lng: -16.25 }, 'Atlantic/Canary'],
  ['the east of Lanzarote', { lat: 29.2, lng: -13.42 }, 'Atlantic/Canary'],
])('returns the time zone of %s', (_, point, expected) => {
  expect(getTimeZone(point)).toBe(expected);
});
