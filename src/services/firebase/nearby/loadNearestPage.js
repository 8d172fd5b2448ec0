import { MAX_CELL_PRECISION } from '@rafaga/domain';
import { documentId, limit, orderBy, startAfter } from 'firebase/firestore';
import { getMinDistanceKm, planCellBatch } from './planCellBatch.js';
import { readCells } from './readCells.js';

const PAGE_SIZE = 20;

/**
 * Returns the state of a search that has not started. It is stored with the offline cache, so it
 * holds no document.
 * - `loadedRadiusKm`: every nearer match has been returned.
 * - `unreadCells`: geohash cells that cover the rest. The empty geohash is the whole globe.
 * - `samples`: the `geohash5` of each document of a truncated response, which estimate density.
 * - `lastId`: the last id read from the nearest unread cell, while that cell is paged.
 */
export function createCursor(loadedRadiusKm = 0) {
  return { loadedRadiusKm, unreadCells: [''], samples: [], lastId: null };
}

/** Returns `{ records, loadedCells, samples, lastId }`. Only a snapped search has a query limit. */
async function readBatch(client, search, batch, lastId) {
  const constraints = search.isSnappedToCells
    ? [orderBy(documentId()), ...(lastId ? [startAfter(lastId)] : []), limit(PAGE_SIZE)]
    : [];
  const responses = await readCells(client, search, batch, constraints);
  const isTruncated = ({ records }) => search.isSnappedToCells && records.length === PAGE_SIZE;

  // The documents of the nearest unread cell are equally distant, so any of them can come next.
  const isSingleCell = batch.length === 1 && batch[0].length === MAX_CELL_PRECISION;
  if (isSingleCell && isTruncated(responses[0])) {
    const { records } = responses[0];
    return { records, loadedCells: [], samples: [], lastId: records.at(-1).id };
  }

  // Any other truncated response may lack nearer documents, so its cells stay unread.
  const completeResponses = responses.filter((response) => !isTruncated(response));
  const sampledRecords = responses.filter(isTruncated).flatMap(({ records }) => records);
  return {
    records: completeResponses.flatMap(({ records }) => records),
    loadedCells: completeResponses.flatMap(({ cells }) => cells),
    samples: sampledRecords.map(({ geohash5 }) => geohash5),
    lastId: null,
  };
}

/** Reads the nearest unread cells in one round trip, and returns `{ records, nextCursor }`. */
async function loadNextBatch(client, search, cursor) {
  const { unreadCells, batch } = planCellBatch(search, cursor);
  const { records, loadedCells, samples, lastId } = await readBatch(
    client,
    search,
    batch,
    cursor.lastId,
  );

  const remainingCells = unreadCells.filter((cell) => !loadedCells.includes(cell));
  const unreadDistanceKm =
    remainingCells.length > 0 ? getMinDistanceKm(search, remainingCells[0]) : search.radiusKm;
  const isOutsideBatch = (sample) => !batch.some((cell) => sample.startsWith(cell));
  return {
    records,
    nextCursor: {
      loadedRadiusKm: Math.max(cursor.loadedRadiusKm, unreadDistanceKm),
      unreadCells: remainingCells,
      samples: [...cursor.samples.filter(isOutsideBatch), ...samples],
      lastId,
    },
  };
}

/**
 * Reads geohash cells around `search.origin`, nearest first, until it holds `search.minResultCount`
 * results or reaches `search.radiusKm`. Returns `{ results, nextCursor }`; no later page has a
 * nearer result.
 *
 * `search.filters` are `where` constraints on `search.collectionName`.
 * `search.selectMatches(records)` returns the matches within the radius, sorted, with `distanceKm`.
 * `search.isSnappedToCells` is true when every document lies at the centre of its `geohash5` cell.
 */
export async function loadNearestPage(client, search, startCursor) {
  const { selectMatches, minResultCount = PAGE_SIZE } = search;
  let cursor = startCursor;
  let matches = [];
  const isNew = ({ distanceKm }) => distanceKm >= startCursor.loadedRadiusKm;
  const isCertain = ({ distanceKm }) => distanceKm <= cursor.loadedRadiusKm;

  while (cursor.unreadCells.length > 0 && matches.filter(isCertain).length < minResultCount) {
    const { records, nextCursor } = await loadNextBatch(client, search, cursor);
    matches = selectMatches([...matches, ...records]).filter(isNew);
    cursor = nextCursor;
  }

  // A nearer match may precede the uncertain ones, so a later page reads their cells again.
  const uncertainMatches = matches.filter((match) => !isCertain(match));
  const uncertainCells = new Set(uncertainMatches.map(({ geohash5 }) => geohash5));
  const unreadCells = [...cursor.unreadCells, ...uncertainCells];
  return {
    results: matches.filter(isCertain),
    nextCursor: unreadCells.length > 0 ? { ...cursor, unreadCells } : null,
  };
}
