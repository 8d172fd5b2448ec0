import fc from 'fast-check';
import { createClient } from '../../src/services/firebase/client.js';
import { createNearbyApi } from '../../src/services/firebase/nearbyApi.js';
import { createSignedInSdk } from '../support/server/client.js';
import { SEVILLA } from '../support/server/index.js';

/** Points around Sevilla at three scales, so that every radius step and cell precision has some. */
export const clusteredPoint = fc
  .record({
    spreadDegrees: fc.constantFrom(0.03, 0.5, 3.5),
    north: fc.noBias(fc.integer({ min: -1000, max: 1000 })),
    east: fc.noBias(fc.integer({ min: -1000, max: 1000 })),
  })
  .map(({ spreadDegrees, north, east }) => ({
    lat: SEVILLA.lat + (north / 1000) * spreadDegrees,
    lng: SEVILLA.lng + (east / 1000) * spreadDegrees,
  }));

/** Returns the nearby API of a signed-in rider, and a spy on the queries that it sends. */
export async function createSpiedNearbyApi() {
  const client = createClient(await createSignedInSdk('searcher'));
  return { nearby: createNearbyApi(client), readRecords: jest.spyOn(client, 'readRecords') };
}

export async function listReadIds(readRecords) {
  const responses = await Promise.all(readRecords.mock.results.map(({ value }) => value));
  return responses.flat().map(({ id }) => id);
}

/** Follows `nextCursor` to the end. Each cursor goes through JSON, as in the persisted cache. */
export async function fetchAllPages(fetchPage, criteria) {
  const pages = [];
  let cursor = null;
  do {
    pages.push(await fetchPage({ ...criteria, cursor }));
    cursor = JSON.parse(JSON.stringify(pages.at(-1).nextCursor));
  } while (cursor);
  return pages;
}
