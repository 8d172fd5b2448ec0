import { INITIAL_PROGRESS } from '../common/profile.js';
import { getCheckInChanges, getOrganiserChanges, getOrganiserPoints, isLevelUp } from './points.js';

const NOW = Date.parse('2027-01-10T09:00Z');

test('a 5 km check-in takes 90 points to 105 and level 2', () => {
  expect(getCheckInChanges({ ...INITIAL_PROGRESS, points: 90, totalKm: 80 }, 5, NOW)).toEqual({
    points: 105,
    level: 2,
    totalKm: 85,
    checkedInRideCount: 1,
    streakWeeks: 1,
    lastCheckInWeek: '2027-W01',
  });
});

describe('organiser points', () => {
  const ride = { organiserId: 'paco' };
  const organiser = { profileId: 'paco', checkedInAt: NOW };

  test('are 25 when another rider checked in', () => {
    expect(getOrganiserPoints(ride, [organiser, { profileId: 'marta', checkedInAt: NOW }])).toBe(
      25,
    );
  });

  test('are 0 when only the organiser checked in', () => {
    expect(getOrganiserPoints(ride, [organiser, { profileId: 'marta', checkedInAt: null }])).toBe(
      0,
    );
  });

  test('can raise the level', () => {
    expect(getOrganiserChanges({ ...INITIAL_PROGRESS, points: 80 }, 25)).toEqual({
      points: 105,
      level: 2,
      organisedRideCount: 1,
    });
  });
});

test.each([
  [{ earnedPoints: 15, totalPoints: 100 }, true],
  [{ earnedPoints: 15, totalPoints: 99 }, false],
  [{ earnedPoints: 15, totalPoints: 115 }, false],
])('isLevelUp(%j) is %s', (award, expected) => {
  expect(isLevelUp(award)).toBe(expected);
});
