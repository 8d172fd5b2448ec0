import { collection, query, where } from 'firebase/firestore';

// Firestore's limits on an `in` filter, and on a query's filters once `in` is expanded. The
// emulator enforces only the first. Two of the 100 are left for the sort orders.
const MAX_IN_VALUE_COUNT = 30;
const MAX_EXPANDED_FILTER_COUNT = 98;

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

/** Queries `cells` in parallel, adding `constraints`. Returns `{ cells, records }` for each query. */
export function readCells(client, { collectionName, filters }, cells, constraints) {
  const source = collection(client.db, collectionName);
  return Promise.all(
    groupCells(cells, filters.length + 1).map(async (group) => {
      const cellFilter = where(`geohash${group[0].length}`, 'in', group);
      const records = await client.readRecords(
        query(source, cellFilter, ...filters, ...constraints),
      );
      return { cells: group, records };
    }),
  );
}
