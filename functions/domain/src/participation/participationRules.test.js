import { getFreePlaceCount, getJoinRefusal, getLeaveRefusal } from './participationRules.js';

const ride = { organiserId: 'paco', status: 'scheduled', riderLimit: 3, participantCount: 2 };

describe('getJoinRefusal', () => {
  test('allows a join that takes the last place', () => {
    expect(getJoinRefusal(ride)).toBeNull();
  });

  test('refuses a join at the rider limit', () => {
    expect(getJoinRefusal({ ...ride, participantCount: 3 })).toBe('ride-full');
  });

  test.each([
    ['started', 'ride-started'],
    ['finished', 'ride-finished'],
    ['cancelled', 'ride-cancelled'],
  ])('reports the status of a full %s ride, not its limit', (status, expectedReason) => {
    expect(getJoinRefusal({ ...ride, participantCount: 3, status })).toBe(expectedReason);
  });
});

describe('getLeaveRefusal', () => {
  test.each(['scheduled', 'cancelled'])('allows leaving a %s ride', (status) => {
    expect(getLeaveRefusal({ ...ride, status }, 'lucia')).toBeNull();
  });

  test.each(['started', 'finished'])('refuses leaving a %s ride', (status) => {
    expect(getLeaveRefusal({ ...ride, status }, 'lucia')).toBe('leave-after-start');
  });

  test('refuses the organiser', () => {
    expect(getLeaveRefusal(ride, 'paco')).toBe('organiser-cannot-leave');
  });
});

test('getFreePlaceCount is never negative', () => {
  expect(getFreePlaceCount({ ...ride, participantCount: 4 })).toBe(0);
});
