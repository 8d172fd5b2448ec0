import { getCoveringCells, getNextRadiusStep } from '@rafaga/domain';
import { collection, query, where } from 'firebase/firestore';

// Firestore's limits on an `in` filter, and on a query's filters once `in` is expanded. The
// emulator enforces only the first. Two of the 100 are left for the implicit sort orders.
const MAX_IN_VALUE_COUNT = 30;
const MAX_EXPANDED_FILTER_COUNT = 98;

export const PAGE_SIZE = 20;

/**
 * Returns the JSON state of a search that has not started. `candidates` holds the matches already
 * read that lie beyond `loadedRadiusKm`, where a nearer one may still be unread.
 */
export function createStepCursor({ loadedRadiusKm = 0, loadedCells = [] } = {}) {
  return { loadedRadiusKm, loadedCells, candidates: [] };
}

/** Splits `cells` into groups of one precision that each fit in one query. */
function groupCells(cells, filterCount) {
  const groupSize = Math.min(
    MAX_IN_VALUE_COUNT,
    Math.floor(MAX_EXPANDED_FILTER_COUNT / filterCount),
  );
  const groups = [];
  for (const cell of cells) {
    const openGroup = groups.find(
      (group) => group[0].length === cell.length && group.length < groupSize,
    );
    if (openGroup) openGroup.push(cell);
    else groups.push([cell]);
  }
  return groups;
}

// The queries have no `limit()`: Firestore cannot order by distance, so it would drop near results.
async function readCells(client, { collectionName, filters }, cells) {
  const requests = groupCells(cells, filters.length + 1).map((group) => {
    const cellFilter = where(`geohash${group[0].length}`, 'in', group);
    return client.readRecords(query(collection(client.db, collectionName), cellFilter, ...filters));
  });
  return (await Promise.all(requests)).flat();
}

/**
 * Widens a circle around `search.origin`, reading each geohash cell once, until it holds
 * `search.minResultCount` new results or reaches `search.radiusKm`.
 *
 * `search.filters` are `where` constraints on `search.collectionName`.
 * `search.selectMatches(records)` returns the matches within the radius, sorted, with `distanceKm`.
 * Returns `{ results, nextCursor }`. No later page has a nearer result.
 */
export async function loadRadiusSteps(client, search, cursor) {
  const { origin, radiusKm, selectMatches, minResultCount = PAGE_SIZE } = search;
  let { loadedRadiusKm, loadedCells, candidates } = cursor;
  const isCertain = ({ distanceKm }) => distanceKm <= loadedRadiusKm;

  while (loadedRadiusKm < radiusKm && candidates.filter(isCertain).length < minResultCount) {
    loadedRadiusKm = getNextRadiusStep(loadedRadiusKm, radiusKm);
    const cells = getCoveringCells(origin, loadedRadiusKm, loadedCells);
    loadedCells = [...loadedCells, ...cells];
    candidates = selectMatches([...candidates, ...(await readCells(client, search, cells))]);
  }

  const remainingCandidates = candidates.filter((candidate) => !isCertain(candidate));
  return {
    results: candidates.filter(isCertain),
    nextCursor:
      loadedRadiusKm < radiusKm
        ? { loadedRadiusKm, loadedCells, candidates: remainingCandidates }
        : null,
  };
}
