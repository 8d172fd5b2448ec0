import { getDistanceKm, getGeohashFields, SEARCH_RADIUS_KM } from '@rafaga/domain';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { createStepCursor, loadRadiusSteps, PAGE_SIZE } from './loadRadiusSteps.js';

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
    filters: buildFilters(criteria),
    selectMatches: (profiles) =>
      sortByDistance(profiles, origin).filter(({ distanceKm }) => distanceKm <= searchRadiusKm),
  };
}

function readProfiles(client, search, ...constraints) {
  const profiles = collection(client.db, search.collectionName);
  return client.readRecords(query(profiles, ...search.filters, ...constraints));
}

/**
 * Riders in one cell share one point, so the origin's cell, which in a city holds hundreds, is
 * paged by id (`lastRiderId`). The radius steps (`stepCursor`) begin when it is exhausted.
 */
async function loadNearbyRiders(client, search, { lastRiderId, stepCursor }) {
  if (stepCursor) {
    const { results, nextCursor } = await loadRadiusSteps(client, search, stepCursor);
    return { riders: results, nextPosition: nextCursor && { stepCursor: nextCursor } };
  }

  const originCell = getGeohashFields(search.origin).geohash5;
  const profiles = await readProfiles(
    client,
    search,
    where('geohash5', '==', originCell),
    orderBy(documentId()),
    ...(lastRiderId ? [startAfter(lastRiderId)] : []),
    limit(PAGE_SIZE),
  );
  const cellRiders = search.selectMatches(profiles);
  if (profiles.length === PAGE_SIZE) {
    return { riders: cellRiders, nextPosition: { lastRiderId: profiles.at(-1).id } };
  }

  const { riders, nextPosition } = await loadNearbyRiders(
    client,
    { ...search, minResultCount: PAGE_SIZE - cellRiders.length },
    { stepCursor: createStepCursor({ loadedCells: [originCell] }) },
  );
  return { riders: [...cellRiders, ...riders], nextPosition };
}

/** `distantRiders` is null when the search has a radius; otherwise it ends the last page. */
async function loadRiderPage(client, search, { position, distantRiders }) {
  const { riders, nextPosition } = await loadNearbyRiders(client, search, position);
  if (nextPosition) {
    return { riders, nextCursor: { position: nextPosition, distantRiders }, isTruncated: false };
  }
  return {
    riders: [...riders, ...(distantRiders ?? [])],
    nextCursor: null,
    isTruncated: distantRiders !== null,
  };
}

/**
 * Returns `{ riders, nextCursor, isTruncated }`: the next nearest discoverable riders, each with
 * `distanceKm`. A null `radiusKm` searches all of Spain. `isTruncated` is true on the last page
 * when riders beyond the largest radius may be missing.
 */
export async function fetchRiderPage(client, { cursor, ...criteria }) {
  const search = createRiderSearch(criteria);
  if (cursor) return loadRiderPage(client, search, cursor);
  if (criteria.radiusKm)
    return loadRiderPage(client, search, { position: {}, distantRiders: null });

  // Most names have few matches, which this one query returns in full.
  const profiles = await readProfiles(client, search, limit(NATIONWIDE_LIMIT));
  const riders = sortByDistance(profiles, search.origin);
  if (profiles.length < NATIONWIDE_LIMIT) return { riders, nextCursor: null, isTruncated: false };

  const distantRiders = riders.filter(({ distanceKm }) => distanceKm > search.radiusKm);
  return loadRiderPage(client, search, { position: {}, distantRiders });
}
