import { filterRides, getStartsAtRange, SEARCH_RADIUS_KM } from '@rafaga/domain';
import { where } from 'firebase/firestore';
import { createCursor, loadNearestPage } from './loadNearestPage.js';

function createRideSearch({ origin, radiusKm, windowId, tags, now }) {
  const { min, max } = getStartsAtRange(windowId, now);
  return {
    collectionName: 'rides',
    origin,
    radiusKm,
    filters: [where('startsAt', '>=', new Date(min)), where('startsAt', '<=', new Date(max))],
    selectMatches: (rides) => filterRides(rides, { origin, radiusKm, windowId, tags, now }),
  };
}

/** Returns `{ rides, nextCursor }`: the next nearest listed rides, each with `distanceKm`. */
export async function fetchRidePage(client, { cursor, ...criteria }) {
  const search = createRideSearch(criteria);
  const page = await loadNearestPage(client, search, cursor ?? createCursor());
  return { rides: page.results, nextCursor: page.nextCursor };
}

/** Returns the nearest ride beyond `radiusKm` that a wider radius would list, or null. */
export async function fetchNearestRide(
  client,
  { radiusKm, excludedOrganiserIds = [], ...criteria },
) {
  const search = createRideSearch({ ...criteria, radiusKm: SEARCH_RADIUS_KM.max });
  const excludedIds = new Set(excludedOrganiserIds);
  const isSuggestable = (ride) =>
    ride.distanceKm > radiusKm && ride.status !== 'cancelled' && !excludedIds.has(ride.organiserId);
  const selectMatches = (rides) => search.selectMatches(rides).filter(isSuggestable);

  const { results } = await loadNearestPage(
    client,
    { ...search, selectMatches, minResultCount: 1 },
    createCursor(radiusKm),
  );
  return results[0] ?? null;
}
