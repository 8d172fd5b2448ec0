import { getLevel, getLevelName, getLevelProgress } from './levels.js';

const THRESHOLDS = [
  [2, 100],
  [3, 400],
  [4, 900],
  [5, 1600],
  [6, 2500],
  [7, 3600],
  [8, 4900],
  [9, 6400],
  [10, 8100],
  [11, 10000],
  [12, 12100],
  [13, 14400],
  [14, 16900],
  [15, 19600],
];

test.each(THRESHOLDS)('level %d begins at exactly %d points', (level, points) => {
  expect([getLevel(points - 1), getLevel(points)]).toEqual([level - 1, level]);
});

test('a rider without points is at level 1', () => {
  expect(getLevel(0)).toBe(1);
});

test('no number of points exceeds level 15', () => {
  expect(getLevel(1_000_000)).toBe(15);
});

test('levels run from Arranque to Mito', () => {
  expect([getLevelName(1), getLevelName(15)]).toEqual(['Arranque', 'Mito']);
});

test('progress is measured between the two neighbouring thresholds', () => {
  expect(getLevelProgress(178)).toEqual({
    level: 2,
    nextLevel: 3,
    missingPoints: 222,
    fraction: 0.26,
  });
});

test('progress is complete at the top level', () => {
  expect(getLevelProgress(25000)).toEqual({
    level: 15,
    nextLevel: null,
    missingPoints: 0,
    fraction: 1,
  });
});
