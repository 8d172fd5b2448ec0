import { getJoinedRideIds, getParticipantCountAfter } from './pendingMembership.js';

const ride = { participantCount: 4, riderLimit: 5 };

describe('getParticipantCountAfter', () => {
  test.each([
    ['join', false, 5],
    ['join', true, 4],
    ['leave', true, 3],
    ['leave', false, 4],
    ['create', false, 4],
  ])('a pending %s with stored participation %s gives %i', (type, isStored, expectedCount) => {
    expect(getParticipantCountAfter({ type }, isStored, ride)).toBe(expectedCount);
  });

  test('never exceeds the rider limit', () => {
    expect(getParticipantCountAfter({ type: 'join' }, false, { ...ride, riderLimit: 4 })).toBe(4);
  });
});

describe('getJoinedRideIds', () => {
  test('adds pending joins and drops pending leaves', () => {
    const actions = [
      { type: 'leave', rideId: 'a' },
      { type: 'join', rideId: 'c' },
    ];

    expect(getJoinedRideIds([{ rideId: 'a' }, { rideId: 'b' }], actions)).toEqual(['b', 'c']);
  });

  test("follows a ride's last action", () => {
    const actions = [
      { type: 'join', rideId: 'a' },
      { type: 'leave', rideId: 'a' },
    ];

    expect(getJoinedRideIds([], actions)).toEqual([]);
  });

  test('ignores a check-in', () => {
    expect(getJoinedRideIds([], [{ type: 'checkIn', rideId: 'a' }])).toEqual([]);
  });
});
