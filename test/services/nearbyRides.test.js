import { DAY_MS, filterRides, HOUR_MS, RIDE_TAGS, RIDE_WINDOW_IDS } from '@rafaga/domain';
import fc from 'fast-check';
import { buildProfile } from '../support/records.js';
import { addRide, clearEmulators, getPointNorthOf, NOW, SEVILLA } from '../support/server/index.js';
import {
  clusteredPoint,
  createSpiedNearbyApi,
  fetchAllPages,
  listReadIds,
} from './nearbyFixtures.js';

const CRITERIA = { origin: SEVILLA, radiusKm: 50, windowId: 'thisWeek', tags: [], now: NOW };
const organiser = buildProfile({ id: 'marcos' });

let nearby;
let readRecords;
beforeAll(async () => {
  ({ nearby, readRecords } = await createSpiedNearbyApi());
});

function addRideAt(distanceKm, fields) {
  return addRide(organiser, { start: getPointNorthOf(SEVILLA, distanceKm), ...fields });
}

async function fetchAllRideIds(criteria) {
  const pages = await fetchAllPages(nearby.fetchRidePage, { ...CRITERIA, ...criteria });
  return pages.flatMap(({ rides }) => rides.map(({ id }) => id));
}

describe('among 300 random rides', () => {
  const anyRide = fc.record({
    start: clusteredPoint,
    startsAt: fc
      .noBias(fc.integer({ min: -48, max: 20 * 24 }))
      .map((hours) => NOW + hours * HOUR_MS),
    tags: fc.subarray(RIDE_TAGS, { minLength: 1, maxLength: 4 }),
    status: fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'cancelled', 'finished'),
    cancelledAt: fc.constantFrom(NOW - HOUR_MS, NOW - 2 * DAY_MS),
  });
  const anyCriteria = fc.record({
    origin: clusteredPoint,
    radiusKm: fc.noBias(fc.integer({ min: 5, max: 300 })),
    windowId: fc.constantFrom(...RIDE_WINDOW_IDS),
    tags: fc.subarray(RIDE_TAGS, { maxLength: 2 }),
    now: fc.constant(NOW),
  });

  let rides;
  beforeAll(async () => {
    const samples = fc.sample(anyRide, { seed: 1, numRuns: 300 });
    rides = await Promise.all(samples.map((fields) => addRide(organiser, fields)));
  });
  afterAll(clearEmulators);

  test.each([1, 2, 3, 4, 5])('the pages equal a brute-force scan (seed %i)', async (seed) => {
    const property = fc.asyncProperty(anyCriteria, async (criteria) => {
      const expectedIds = filterRides(rides, criteria).map(({ id }) => id);
      expect(await fetchAllRideIds(criteria)).toEqual(expectedIds);
    });
    await fc.assert(property, { seed, numRuns: 5 });
  });

  test('a page reads no ride twice', async () => {
    await nearby.fetchRidePage({ ...CRITERIA, radiusKm: 300, windowId: 'thisWeekend' });
    const readIds = await listReadIds(readRecords);
    expect(readIds).toEqual([...new Set(readIds)]);
  });

  test('a cursor holds no ride', async () => {
    const pages = await fetchAllPages(nearby.fetchRidePage, { ...CRITERIA, radiusKm: 300 });
    const cursorText = JSON.stringify(pages.map(({ nextCursor }) => nextCursor));
    expect(rides.filter(({ id }) => cursorText.includes(id))).toEqual([]);
  });

  test('the first page stops at the first step that holds 20 rides', async () => {
    const page = await nearby.fetchRidePage({ ...CRITERIA, radiusKm: 300, windowId: 'all' });
    expect(page.nextCursor.loadedRadiusKm).toBeLessThan(25);
  });
});

describe('fetchRidePage', () => {
  afterEach(clearEmulators);

  test('lists a ride across a geohash boundary once', async () => {
    await addRide(organiser, { id: 'across', start: { lat: 37.47, lng: -5.615 } });
    const origin = { lat: 37.47, lng: -5.635 };
    expect(await fetchAllRideIds({ origin, radiusKm: 5 })).toEqual(['across']);
  });

  test('lists only the ride inside the radius boundary', async () => {
    await addRide(organiser, { id: 'inside', start: { lat: 37.17, lng: -4.4214 } });
    await addRide(organiser, { id: 'outside', start: { lat: 37.172, lng: -4.4214 } });
    expect(await fetchAllRideIds({ origin: { lat: 36.7213, lng: -4.4214 } })).toEqual(['inside']);
  });

  test('returns one empty page when there is no ride', async () => {
    expect(await nearby.fetchRidePage(CRITERIA)).toEqual({ rides: [], nextCursor: null });
  });
});

describe('fetchNearestRide', () => {
  afterEach(clearEmulators);

  test('returns the nearest ride beyond the radius, with its distance', async () => {
    await Promise.all([addRideAt(40), addRideAt(130, { id: 'nearest' }), addRideAt(140)]);
    expect(await nearby.fetchNearestRide(CRITERIA)).toMatchObject({
      id: 'nearest',
      distanceKm: expect.closeTo(130),
    });
  });

  test('skips the rides of excluded organisers', async () => {
    await addRideAt(60);
    const criteria = { ...CRITERIA, excludedOrganiserIds: [organiser.id] };
    expect(await nearby.fetchNearestRide(criteria)).toBeNull();
  });

  test('skips a cancelled ride', async () => {
    await addRideAt(60, { status: 'cancelled', cancelledAt: NOW });
    expect(await nearby.fetchNearestRide(CRITERIA)).toBeNull();
  });

  test('returns null when the nearest ride is beyond 300 km', async () => {
    await addRideAt(301);
    expect(await nearby.fetchNearestRide(CRITERIA)).toBeNull();
  });
});
