import {
  EMPTY_RIDER_FILTERS,
  getNameQueryWords,
  getWiderRadiusKm,
  matchesNameWords,
  matchesRiderFilters,
} from './riderFilters.js';

const rider = {
  displayName: 'José Ángel Muñoz',
  motorcycleTypes: { trail: true },
  availabilitySlots: { '5_morning': true },
  distanceKm: 20,
};

test.each(['jose', 'ANGEL', 'munoz jose', '  Muñoz,  José ', 'jo mu'])(
  'the query %j matches José Ángel Muñoz',
  (text) => {
    expect(matchesNameWords(rider.displayName, getNameQueryWords(text))).toBe(true);
  },
);

test.each(['ose', 'jose garcia'])('the query %j does not match José Ángel Muñoz', (text) => {
  expect(matchesNameWords(rider.displayName, getNameQueryWords(text))).toBe(false);
});

test.each(['', 'j', ' é. ', '--'])('%j is too short to search for', (text) => {
  expect(getNameQueryWords(text)).toEqual([]);
});

test('a rider matches all filters combined', () => {
  const filters = {
    nameWords: ['jose'],
    motorcycleType: 'trail',
    availabilityKey: '5_morning',
    radiusKm: 25,
  };

  expect(matchesRiderFilters(rider, filters)).toBe(true);
});

test.each([{ motorcycleType: 'sport' }, { availabilityKey: '5_evening' }, { radiusKm: 10 }])(
  'the filter %j excludes the rider',
  (filter) => {
    expect(matchesRiderFilters(rider, { ...EMPTY_RIDER_FILTERS, ...filter })).toBe(false);
  },
);

test.each([
  [25, 50],
  [200, 300],
  [300, null],
])('widening %d km gives %p', (radiusKm, expectedKm) => {
  expect(getWiderRadiusKm(radiusKm)).toBe(expectedKm);
});
