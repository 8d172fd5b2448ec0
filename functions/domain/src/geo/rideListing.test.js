import { DAY_MS, HOUR_MS } from '../common/time.js';
import { filterRides, isRideListed } from './rideListing.js';

const NOW = Date.parse('2027-01-13T11:00Z');
const MALAGA = { lat: 36.7213, lng: -4.4214 };

function buildRide(fields) {
  return {
    id: 'ride',
    status: 'scheduled',
    startsAt: NOW + DAY_MS,
    startLat: MALAGA.lat,
    startLng: MALAGA.lng,
    tags: ['curves'],
    ...fields,
  };
}

function filterRideIds(rideFields, filters) {
  const defaults = { origin: MALAGA, radiusKm: 50, windowId: 'thisWeek', tags: [], now: NOW };
  return filterRides(rideFields.map(buildRide), { ...defaults, ...filters }).map(({ id }) => id);
}

describe('isRideListed', () => {
  test.each([
    ['an upcoming ride', {}, true],
    ['a ride two hours after its time', { status: 'started', startsAt: NOW - 2 * HOUR_MS }, true],
    ['a ride later than that', { status: 'started', startsAt: NOW - 2 * HOUR_MS - 1 }, false],
    ['a finished ride', { status: 'finished' }, false],
    [
      'a ride cancelled under 24 hours ago',
      { status: 'cancelled', cancelledAt: NOW - DAY_MS + 1 },
      true,
    ],
    ['a ride cancelled 24 hours ago', { status: 'cancelled', cancelledAt: NOW - DAY_MS }, false],
  ])('for %s', (_, fields, expected) => {
    expect(isRideListed(buildRide(fields), NOW)).toBe(expected);
  });
});

describe('filterRides', () => {
  test('keeps only the ride inside the radius boundary', () => {
    const rides = [
      { id: 'inside', startLat: 37.17 },
      { id: 'outside', startLat: 37.172 },
    ];
    expect(filterRideIds(rides)).toEqual(['inside']);
  });

  test('sorts by distance, then by start time', () => {
    const rides = [
      { id: 'far', startLat: 36.9, startsAt: NOW + HOUR_MS },
      { id: 'near-later', startsAt: NOW + 2 * DAY_MS },
      { id: 'near-sooner' },
    ];
    expect(filterRideIds(rides)).toEqual(['near-sooner', 'near-later', 'far']);
  });

  test('matches any of the selected tags', () => {
    const rides = [
      { id: 'night', tags: ['road', 'night'] },
      { id: 'road', tags: ['road'] },
    ];
    expect(filterRideIds(rides, { tags: ['trail', 'night'] })).toEqual(['night']);
  });

  test('keeps a ride that is under way', () => {
    expect(filterRideIds([{ status: 'started', startsAt: NOW - HOUR_MS }])).toEqual(['ride']);
  });

  test('includes both boundaries of the weekend', () => {
    const rides = ['15T13:59', '15T14:00', '17T22:59', '17T23:00'].map((time) => ({
      id: time,
      startsAt: Date.parse(`2027-01-${time}Z`),
    }));
    expect(filterRideIds(rides, { windowId: 'thisWeekend' })).toEqual(['15T14:00', '17T22:59']);
  });
});
