import { rankRiders } from './rankRiders.js';
import { EMPTY_RIDER_FILTERS } from './riderFilters.js';

const homePoint = { lat: 36, lng: -4 };
const northernOrigin = { lat: 38, lng: -4 };

function buildRider(id, garageLat, sharedRideCount) {
  return { id, displayName: id, garageLat, garageLng: -4, sharedRideCount };
}

function getRankedIds(overrides) {
  const { known, others } = rankRiders({
    coRiders: [],
    foundRiders: [],
    filters: EMPTY_RIDER_FILTERS,
    origin: homePoint,
    homePoint,
    excludedIds: new Set(),
    ...overrides,
  });
  return { known: known.map(({ id }) => id), others: others.map(({ id }) => id) };
}

test('orders co-riders by shared rides before distance', () => {
  const coRiders = [buildRider('near', 36.1, 1), buildRider('far', 37, 6)];

  expect(getRankedIds({ coRiders }).known).toEqual(['far', 'near']);
});

test('orders co-riders with equal shared rides by garage distance, whatever the origin', () => {
  const coRiders = [buildRider('far', 38, 2), buildRider('near', 36.1, 2)];

  expect(getRankedIds({ coRiders, origin: northernOrigin }).known).toEqual(['near', 'far']);
});

test('orders other riders by distance from the origin', () => {
  const foundRiders = [buildRider('south', 36), buildRider('north', 38)];

  expect(getRankedIds({ foundRiders, origin: northernOrigin }).others).toEqual(['north', 'south']);
});

test('lists a co-rider once when the search also finds them', () => {
  const riders = [buildRider('paco', 36, 1)];

  expect(getRankedIds({ coRiders: riders, foundRiders: riders })).toEqual({
    known: ['paco'],
    others: [],
  });
});

test('applies the filters to co-riders', () => {
  const coRiders = [buildRider('paco', 36, 1), buildRider('marta', 36, 1)];
  const filters = { ...EMPTY_RIDER_FILTERS, nameWords: ['mar'] };

  expect(getRankedIds({ coRiders, filters }).known).toEqual(['marta']);
});

test('omits excluded riders from both sections', () => {
  const rankedIds = getRankedIds({
    coRiders: [buildRider('paco', 36, 1)],
    foundRiders: [buildRider('marta', 36)],
    excludedIds: new Set(['paco', 'marta']),
  });

  expect(rankedIds).toEqual({ known: [], others: [] });
});
