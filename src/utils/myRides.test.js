import { HOUR_MS } from '@rafaga/domain';
import { isUpcoming, mergeOrganisedRides } from './myRides.js';

const NOW = Date.parse('2027-03-10T11:00:00Z');

test.each([
  ['scheduled', { startsAt: NOW + HOUR_MS }, true],
  ['started', { startsAt: NOW - 5 * HOUR_MS }, true],
  ['finished', { startsAt: NOW - 13 * HOUR_MS }, false],
  ['cancelled', { startsAt: NOW + HOUR_MS, cancelledAt: NOW - HOUR_MS }, true],
  ['cancelled', { startsAt: NOW + HOUR_MS, cancelledAt: NOW - 25 * HOUR_MS }, false],
])('a %s ride with %j is upcoming: %s', (status, times, isExpected) => {
  expect(isUpcoming({ status, ...times }, NOW)).toBe(isExpected);
});

test('orders the next ride first and the oldest one last', () => {
  const rides = [
    { id: 'later', status: 'scheduled', startsAt: 4 },
    { id: 'next', status: 'scheduled', startsAt: 3 },
    { id: 'oldest', status: 'finished', startsAt: 1 },
    { id: 'last', status: 'finished', startsAt: 2 },
  ];

  const ids = mergeOrganisedRides([], rides).map(({ id }) => id);

  expect(ids).toEqual(['next', 'later', 'last', 'oldest']);
});

test('a live ride replaces its fetched copy', () => {
  const fetchedRide = { id: 'ronda', status: 'scheduled', startsAt: 1 };
  const liveRide = { ...fetchedRide, status: 'cancelled' };

  expect(mergeOrganisedRides([liveRide], [fetchedRide])).toEqual([liveRide]);
});
