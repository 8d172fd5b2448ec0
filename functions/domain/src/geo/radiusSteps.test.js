import { getNextRadiusStep } from './radiusSteps.js';

test.each([
  { loadedRadiusKm: 0, radiusKm: 50, expected: 10 },
  { loadedRadiusKm: 0, radiusKm: 5, expected: 5 },
  { loadedRadiusKm: 25, radiusKm: 40, expected: 40 },
  { loadedRadiusKm: 60, radiusKm: 300, expected: 100 },
  { loadedRadiusKm: 200, radiusKm: 300, expected: 300 },
])(
  'loads $expected km after $loadedRadiusKm km of $radiusKm km',
  ({ loadedRadiusKm, radiusKm, expected }) => {
    expect(getNextRadiusStep(loadedRadiusKm, radiusKm)).toBe(expected);
  },
);
