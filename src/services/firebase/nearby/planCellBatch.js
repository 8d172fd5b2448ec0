import {
  getCellCenter,
  getCellDistanceKm,
  getDistanceKm,
  getNextRadiusStep,
  MAX_CELL_PRECISION,
  splitCells,
} from '@rafaga/domain';

/** A cell with more samples than this is split into its children. */
const MAX_CELL_SAMPLE_COUNT = 2;
/** A batch of several cells holds at most this many samples: a quarter of one full response. */
const MAX_BATCH_SAMPLE_COUNT = 5;
/** The edge of a larger circle crosses too many 5-character cells. */
const MAX_EDGE_SPLIT_RADIUS_KM = 50;

/** Returns the least distance from `origin` at which a document of `cell` can lie. */
export function getMinDistanceKm({ origin, isSnappedToCells }, cell) {
  return isSnappedToCells && cell.length === MAX_CELL_PRECISION
    ? getDistanceKm(origin, getCellCenter(cell))
    : getCellDistanceKm(origin, cell);
}

/**
 * Returns `unreadCells`, split for the next radius step and sorted nearest first, and `batch`, the
 * first of them, to query next: the whole step, or less where `cursor.samples` show it is dense.
 */
export function planCellBatch(search, cursor) {
  const { origin, radiusKm } = search;
  const stepRadiusKm = getNextRadiusStep(cursor.loadedRadiusKm, radiusKm);
  const countSamples = (cell) => cursor.samples.filter((sample) => sample.startsWith(cell)).length;
  const isDense = (cell) => countSamples(cell) > MAX_CELL_SAMPLE_COUNT;
  const isMostlyOutside = (cell) =>
    stepRadiusKm <= MAX_EDGE_SPLIT_RADIUS_KM &&
    getDistanceKm(origin, getCellCenter(cell)) > stepRadiusKm;
  // A search without a query limit has no samples, and reads an unsplit edge cell whole.
  const isTooCoarse = search.isSnappedToCells ? isDense : isMostlyOutside;

  const entries = splitCells(cursor.unreadCells, { origin, radiusKm: stepRadiusKm }, isTooCoarse)
    .map((cell) => ({ cell, distanceKm: getMinDistanceKm(search, cell) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);

  const batch = [];
  let sampleCount = 0;
  for (const { cell, distanceKm } of entries) {
    sampleCount += countSamples(cell);
    const isBatchFull =
      batch.length > 0 && (cursor.lastId !== null || sampleCount > MAX_BATCH_SAMPLE_COUNT);
    if (isBatchFull || distanceKm > stepRadiusKm) break;
    batch.push(cell);
  }
  return { unreadCells: entries.map(({ cell }) => cell), batch };
}
