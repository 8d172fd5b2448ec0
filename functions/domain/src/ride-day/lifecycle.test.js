import { HOUR_MS, MINUTE_MS } from '../common/time.js';
import { canOfferCheckIn, findStartRefusal, isRideExpired } from './lifecycle.js';

const STARTS_AT = Date.parse('2027-01-17T08:00Z');
const OPENS_AT = STARTS_AT - 30 * MINUTE_MS;
const CLOSES_AT = STARTS_AT + 2 * HOUR_MS;
const ride = {
  organiserId: 'paco',
  status: 'scheduled',
  startsAt: STARTS_AT,
  startLat: 36.72,
  startLng: -4.42,
};
const positionAtStart = { lat: 36.72, lng: -4.42, accuracy: 10 };

describe('findStartRefusal', () => {
  test.each([
    ['1 ms before the window', OPENS_AT - 1, { reason: 'start-too-early', opensAt: OPENS_AT }],
    ['as the window opens', OPENS_AT, null],
    ['as the window closes', CLOSES_AT, null],
    ['1 ms after the window', CLOSES_AT + 1, { reason: 'start-too-late' }],
  ])('%s', (_, now, expected) => {
    expect(findStartRefusal(ride, positionAtStart, now)).toEqual(expected);
  });

  test('checks distance before time', () => {
    const distantPosition = { ...positionAtStart, lat: 36.73 };
    expect(findStartRefusal(ride, distantPosition, OPENS_AT - HOUR_MS).reason).toBe('too-far');
  });
});

describe('canOfferCheckIn', () => {
  const participation = { profileId: 'marta', checkedInAt: null };
  const startedRide = { ...ride, status: 'started' };

  test('is true for a started ride whatever the device clock says', () => {
    expect(canOfferCheckIn(startedRide, participation, { isOffline: false, now: 0 })).toBe(true);
  });

  test('is false for a rider who has not joined', () => {
    expect(canOfferCheckIn(startedRide, null, { isOffline: false, now: STARTS_AT })).toBe(false);
  });

  test('is false once checked in', () => {
    const checkedIn = { ...participation, checkedInAt: STARTS_AT };
    expect(canOfferCheckIn(startedRide, checkedIn, { isOffline: false, now: STARTS_AT })).toBe(
      false,
    );
  });

  test('is false online before the organiser starts', () => {
    expect(canOfferCheckIn(ride, participation, { isOffline: false, now: STARTS_AT })).toBe(false);
  });

  test('becomes true offline 30 minutes before startsAt', () => {
    expect(canOfferCheckIn(ride, participation, { isOffline: true, now: OPENS_AT - 1 })).toBe(
      false,
    );
    expect(canOfferCheckIn(ride, participation, { isOffline: true, now: OPENS_AT })).toBe(true);
  });

  test('is false offline for the organiser, who checks in by starting', () => {
    const organiser = { profileId: 'paco', checkedInAt: null };
    expect(canOfferCheckIn(ride, organiser, { isOffline: true, now: STARTS_AT })).toBe(false);
  });
});

test('a scheduled ride expires when it can no longer be started', () => {
  expect([isRideExpired(ride, CLOSES_AT), isRideExpired(ride, CLOSES_AT + 1)]).toEqual([
    false,
    true,
  ]);
});
