import { formatZonedTime, getTimeZone } from './timeZone.js';

test.each([
  ['Sevilla', { lat: 37.39, lng: -5.99 }, 'Europe/Madrid'],
  ['Melilla', { lat: 35.29, lng: -2.94 }, 'Europe/Madrid'],
  ['Tenerife', { lat: 28.47, lng: -16.25 }, 'Atlantic/Canary'],
  ['the east of Lanzarote', { lat: 29.2, lng: -13.42 }, 'Atlantic/Canary'],
])('returns the time zone of %s', (_, point, expected) => {
  expect(getTimeZone(point)).toBe(expected);
});

test.each([
  ['Europe/Madrid', '2027-03-28 09:00'],
  ['Atlantic/Canary', '2027-03-28 08:00'],
])('formats a time on the clock of %s', (timeZone, expected) => {
  expect(formatZonedTime(Date.parse('2027-03-28T07:00Z'), timeZone, 'yyyy-MM-dd HH:mm')).toBe(
    expected,
  );
});
