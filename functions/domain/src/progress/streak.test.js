import { extendStreak, getCurrentStreak } from './streak.js';

function buildStreak(checkInTimes) {
  const emptyStreak = { streakWeeks: 0, lastCheckInWeek: null };
  return checkInTimes.reduce((streak, time) => extendStreak(streak, Date.parse(time)), emptyStreak);
}

describe('check-ins on three Sundays across week 53', () => {
  const streak = buildStreak(['2026-12-27T09:00Z', '2027-01-03T09:00Z', '2027-01-10T09:00Z']);

  test('make a streak of 3', () => {
    expect(streak).toEqual({ streakWeeks: 3, lastCheckInWeek: '2027-W01' });
  });

  test('still count in the last minute of the following week', () => {
    expect(getCurrentStreak(streak, Date.parse('2027-01-17T23:59+01:00'))).toBe(3);
  });

  test('count 0 once that whole week is missed', () => {
    expect(getCurrentStreak(streak, Date.parse('2027-01-18T00:00+01:00'))).toBe(0);
  });

  test('still count on a device whose clock is a year behind', () => {
    expect(getCurrentStreak(streak, Date.parse('2026-01-10T09:00Z'))).toBe(3);
  });
});

test('two check-ins in one week count once', () => {
  expect(buildStreak(['2027-01-09T09:00Z', '2027-01-10T09:00Z']).streakWeeks).toBe(1);
});

test('a check-in after a missed week restarts at 1', () => {
  const checkInTimes = ['2027-01-03T09:00Z', '2027-01-10T09:00Z', '2027-01-24T09:00Z'];
  expect(buildStreak(checkInTimes).streakWeeks).toBe(1);
});

test('a week begins at midnight in Madrid, not in UTC', () => {
  expect(buildStreak(['2027-01-10T23:30Z']).lastCheckInWeek).toBe('2027-W02');
});

test('the short week of the spring clock change does not hide a missed week', () => {
  expect(buildStreak(['2027-03-21T09:00+01:00', '2027-03-29T00:30+02:00']).streakWeeks).toBe(1);
});

test('a rider who never checked in has no streak', () => {
  expect(getCurrentStreak(buildStreak([]), Date.parse('2027-01-10T09:00Z'))).toBe(0);
});
