import { findPrimaryMotorcycle, sortGarage } from './primaryMotorcycle.js';

const MOTORCYCLES = [
  { id: 'newest', createdAt: 3 },
  { id: 'oldest', createdAt: 1 },
  { id: 'middle', createdAt: 2 },
];

test('sorts the primary motorcycle first and the rest by age', () => {
  const ids = sortGarage(MOTORCYCLES, 'middle').map(({ id }) => id);

  expect(ids).toEqual(['middle', 'oldest', 'newest']);
});

test.each([null, 'deleted'])('the oldest is primary when primaryMotorcycleId is %j', (id) => {
  expect(findPrimaryMotorcycle(MOTORCYCLES, id).id).toBe('oldest');
});

test('an empty garage has no primary motorcycle', () => {
  expect(findPrimaryMotorcycle([], null)).toBeNull();
});
