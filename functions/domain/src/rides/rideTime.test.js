import { fromWallClock, getDefaultStartTime, getRepeatStartTime, toWallClock } from './rideTime.js';

const MADRID = 'Europe/Madrid';

test.each([
  ['the spring clock change', '2027-03-21T08:00Z', '2027-03-28T07:00Z'],
  ['the autumn clock change', '2027-10-24T07:00Z', '2027-10-31T08:00Z'],
])('repeats a ride at the same local time across %s', (_, original, expected) => {
  const ride = { startsAt: Date.parse(original), timeZone: MADRID };
  expect(getRepeatStartTime(ride, ride.startsAt)).toBe(Date.parse(expected));
});

test('repeats an old ride on its next weekday that is still ahead', () => {
  const ride = { startsAt: Date.parse('2027-01-03T08:00Z'), timeZone: MADRID };
  const now = Date.parse('2027-01-20T12:00Z');
  expect(getRepeatStartTime(ride, now)).toBe(Date.parse('2027-01-24T08:00Z'));
});

test.each([
  ['Saturday', '2027-01-16T20:00Z', '2027-01-17T08:00Z'],
  ['Sunday', '2027-01-17T06:00Z', '2027-01-24T08:00Z'],
])('proposes the coming Sunday at 09:00 on a %s', (_, now, expected) => {
  expect(getDefaultStartTime(Date.parse(now), MADRID)).toBe(Date.parse(expected));
});

test('reads one wall-clock time an hour later in the Canary Islands', () => {
  const wallClock = toWallClock(Date.parse('2027-01-17T08:00Z'), MADRID);
  expect(fromWallClock(wallClock, 'Atlantic/Canary')).toBe(Date.parse('2027-01-17T09:00Z'));
});
