import { getDistanceKm, splitNameWords } from '@rafaga/domain';
import fc from 'fast-check';
import { addRider, clearEmulators, db, getPointNorthOf, SEVILLA } from '../support/server/index.js';
import {
  clusteredPoint,
  createSpiedNearbyApi,
  fetchAllPages,
  listReadIds,
} from './nearbyFixtures.js';

const CRITERIA = {
  origin: SEVILLA,
  radiusKm: null,
  nameWords: [],
  motorcycleType: null,
  availabilityKey: null,
};
const BARCELONA = { lat: 41.3874, lng: 2.1686 };

let nearby;
let readRecords;
beforeAll(async () => {
  ({ nearby, readRecords } = await createSpiedNearbyApi());
});

function addRiders(count, fields) {
  return Promise.all(Array.from({ length: count }, () => addRider(fields)));
}

function fetchRiderPages(criteria) {
  return fetchAllPages(nearby.fetchRiderPage, { ...CRITERIA, ...criteria });
}

async function fetchAllRiderIds(criteria) {
  const pages = await fetchRiderPages(criteria);
  return pages.flatMap(({ riders }) => riders.map(({ id }) => id));
}

describe('among 300 random riders', () => {
  // Riders without a garage share their town's cell, which then holds more than one page.
  const townPoint = fc.constantFrom(SEVILLA, getPointNorthOf(SEVILLA, 40));
  const createFlags = (keys) =>
    fc.subarray(keys).map((subset) => Object.fromEntries(subset.map((key) => [key, true])));
  const anyRider = fc.record({
    garagePoint: fc.noBias(fc.oneof(clusteredPoint, townPoint)),
    displayName: fc.constantFrom('José Muñoz', 'Josefa Gil', 'Ángel Muñiz', 'Ana Gil Muñoz'),
    discoverable: fc.constantFrom(true, true, true, false),
    motorcycleTypes: createFlags(['naked', 'trail']),
    availabilitySlots: createFlags(['5_morning', '6_evening']),
  });
  const anyCriteria = fc.record({
    origin: clusteredPoint,
    radiusKm: fc.noBias(fc.integer({ min: 5, max: 300 })),
    nameWords: fc.subarray(['jos', 'mun', 'g'], { maxLength: 2 }),
    motorcycleType: fc.constantFrom(null, 'trail'),
    availabilityKey: fc.constantFrom(null, '5_morning'),
  });

  let riders;
  beforeAll(async () => {
    riders = await Promise.all(fc.sample(anyRider, { seed: 1, numRuns: 300 }).map(addRider));
  });
  afterAll(clearEmulators);

  function scanRiderIds({ origin, radiusKm, nameWords, motorcycleType, availabilityKey }) {
    const getDistance = (rider) =>
      getDistanceKm(origin, { lat: rider.garageLat, lng: rider.garageLng });
    const hasWord = (rider, prefix) =>
      splitNameWords(rider.displayName).some((word) => word.startsWith(prefix));
    return riders
      .filter((rider) => rider.discoverable && getDistance(rider) <= radiusKm)
      .filter((rider) => nameWords.every((prefix) => hasWord(rider, prefix)))
      .filter((rider) => !motorcycleType || rider.motorcycleTypes[motorcycleType])
      .filter((rider) => !availabilityKey || rider.availabilitySlots[availabilityKey])
      .sort(
        (first, second) =>
          getDistance(first) - getDistance(second) || (first.id < second.id ? -1 : 1),
      )
      .map(({ id }) => id);
  }

  test.each([1, 2, 3, 4, 5])('the pages equal a brute-force scan (seed %i)', async (seed) => {
    const property = fc.asyncProperty(anyCriteria, async (criteria) => {
      expect(await fetchAllRiderIds(criteria)).toEqual(scanRiderIds(criteria));
    });
    await fc.assert(property, { seed, numRuns: 5 });
  });

  test.each([0, 20, 120])('the pages of a search from %i km north equal the scan', async (km) => {
    const criteria = { ...CRITERIA, origin: getPointNorthOf(SEVILLA, km), radiusKm: 300 };
    expect(await fetchAllRiderIds(criteria)).toEqual(scanRiderIds(criteria));
  });
});

describe('fetchRiderPage', () => {
  afterEach(clearEmulators);

  test.each(['jose', 'ANGEL', 'munoz jose', 'Muñoz  á'])('finds a rider by %j', async (text) => {
    await addRider({ id: 'jose', displayName: 'José Ángel Muñoz' });
    await addRider({ displayName: 'Lucía Romero' });
    expect(await fetchAllRiderIds({ nameWords: splitNameWords(text) })).toEqual(['jose']);
  });

  test('finds a name in another script', async () => {
    await addRider({ id: 'ivan', displayName: 'Иван 46' });
    expect(await fetchAllRiderIds({ nameWords: splitNameWords('ИВ 4') })).toEqual(['ivan']);
  });

  test('omits a non-discoverable rider', async () => {
    await addRider({ displayName: 'Ana Ruiz', discoverable: false });
    expect(await fetchAllRiderIds({ nameWords: ['ana', 'ruiz'] })).toEqual([]);
  });

  test('omits a profile that has no point yet', async () => {
    await db.doc('profiles/new').set({ displayName: 'Ana Ruiz', discoverable: true });
    expect(await fetchAllRiderIds()).toEqual([]);
  });

  test.each([0, 20])('reads one sample and one page of a dense cell %i km away', async (km) => {
    await addRiders(45, { garagePoint: getPointNorthOf(SEVILLA, km) });
    await nearby.fetchRiderPage({ ...CRITERIA, radiusKm: 25 });
    expect(await listReadIds(readRecords)).toHaveLength(40);
  });

  test('lists a nearer rider whom a truncated response omits first', async () => {
    await addRiders(25, { garagePoint: getPointNorthOf(SEVILLA, 6) });
    await addRider({ id: 'zz-last-id' });
    expect((await fetchAllRiderIds({ radiusKm: 25 }))[0]).toBe('zz-last-id');
  });

  test('lists each rider of a cell that holds exactly one page once', async () => {
    await addRiders(20);
    expect(await fetchAllRiderIds({ radiusKm: 25 })).toHaveLength(20);
  });

  test('sends fewer cells per query when there are many filters', async () => {
    await nearby.fetchRiderPage({ ...CRITERIA, radiusKm: 10 });
    const unfilteredQueryCount = readRecords.mock.calls.length;
    readRecords.mockClear();

    await nearby.fetchRiderPage({ ...CRITERIA, radiusKm: 10, nameWords: [...'abcdefgh'] });

    expect(readRecords.mock.calls.length).toBeGreaterThan(unfilteredQueryCount);
  });

  describe('with no radius', () => {
    test('finds a few matches anywhere in Spain, nearest first, with one query', async () => {
      await addRider({ id: 'a-far', garagePoint: BARCELONA });
      await addRider({ id: 'b-near' });
      expect(await fetchAllRiderIds()).toEqual(['b-near', 'a-far']);
      expect(readRecords).toHaveBeenCalledTimes(1);
    });

    test('lists every match within 300 km before the distant ones', async () => {
      await addRider({ id: '0', garagePoint: BARCELONA });
      await addRiders(60, { garagePoint: getPointNorthOf(SEVILLA, 250) });
      expect((await fetchAllRiderIds()).indexOf('0')).toBe(60);
    });

    test.each([
      [49, false],
      [50, true],
    ])('with %i distant matches, isTruncated is %s', async (count, expected) => {
      await addRiders(count, { garagePoint: BARCELONA });
      expect((await fetchRiderPages()).at(-1).isTruncated).toBe(expected);
    });
  });
});
