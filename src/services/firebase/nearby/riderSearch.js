import { getDistanceKm, SEARCH_RADIUS_KM } from '@rafaga/domain';
import { collection, limit, query, where } from 'firebase/firestore';
import { createCursor, loadNearestPage } from './loadNearestPage.js';

const NATIONWIDE_LIMIT = 50;

// Every filter is an equality, which Firestore combines without a composite index.
function buildFilters({ nameWords = [], motorcycleType, availabilityKey }) {
  const fieldPaths = [
    'discoverable',
    ...new Set(nameWords.map((word) => `namePrefixes.${word}`)),
    ...(motorcycleType ? [`motorcycleTypes.${motorcycleType}`] : []),
    ...(availabilityKey ? [`availabilitySlots.${availabilityKey}`] : []),
  ];
  return fieldPaths.map((fieldPath) => where(fieldPath, '==', true));
}

/** A profile has no point until its creation trigger has run, and is left out until then. */
function sortByDistance(profiles, origin) {
  return profiles
    .filter((profile) => profile.geohash5)
    .map((profile) => ({
      ...profile,
      distanceKm: getDistanceKm(origin, { lat: profile.garageLat, lng: profile.garageLng }),
    }))
    .sort(
      (first, second) => first.distanceKm - second.distanceKm || (first.id < second.id ? -1 : 1),
    );
}

function createRiderSearch({ origin, radiusKm, ...criteria }) {
  const searchRadiusKm = radiusKm ?? SEARCH_RADIUS_KM.max;
  return {
    collectionName: 'profiles',
    origin,
    radiusKm: searchRadiusKm,
    isSnappedToCells: true,
    filters: buildFilters(criteria),
    selectMatches: (profiles) =>
      sortByDistance(profiles, origin).filter(({ distanceKm }) => distanceKm <= searchRadiusKm),
  };
}

/** Returns `{ riders, isComplete }`: up to `NATIONWIDE_LIMIT` matches at any distance, sorted. */
async function readNationwideRiders(client, { collectionName, filters, origin }) {
  const profiles = await client.readRecords(
    query(collection(client.db, collectionName), ...filters, limit(NATIONWIDE_LIMIT)),
  );
  return {
    riders: sortByDistance(profiles, origin),
    isComplete: profiles.length < NATIONWIDE_LIMIT,
  };
}

/**
 * Returns `{ riders, nextCursor, isTruncated }`: the next nearest discoverable riders, each with
 * `distanceKm`. A null `radiusKm` searches all of Spain. `isTruncated` is true on the last page
 * when riders beyond the largest radius may be missing.
 */
export async function fetchRiderPage(client, { cursor, ...criteria }) {
  const search = createRiderSearch(criteria);
  const isNationwide = !criteria.radiusKm;

  // Most names have few matches, which this one query returns in full.
  const firstResponse = isNationwide && !cursor ? await readNationwideRiders(client, search) : null;
  if (firstResponse?.isComplete) {
    return { riders: firstResponse.riders, nextCursor: null, isTruncated: false };
  }

  const { results, nextCursor } = await loadNearestPage(client, search, cursor ?? createCursor());
  if (nextCursor || !isNationwide) return { riders: results, nextCursor, isTruncated: false };

  const { riders } = firstResponse ?? (await readNationwideRiders(client, search));
  const distantRiders = riders.filter(({ distanceKm }) => distanceKm > search.radiusKm);
  return { riders: [...results, ...distantRiders], nextCursor: null, isTruncated: true };
}
