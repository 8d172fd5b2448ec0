const PAGE_SIZE = 200;

/**
 * Calls `addWrites(batch, snapshot)` for each document of `query`, one batch a page. The writes
 * must remove the document from the query's results: that makes the loop end, and lets a later
 * run continue after an interruption.
 */
export async function writeMatches(query, addWrites) {
  for (;;) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    if (docs.length === 0) return;

    const batch = query.firestore.batch();
    docs.forEach((snapshot) => addWrites(batch, snapshot));
    await batch.commit();
  }
}

export function updateMatches(query, changes) {
  return writeMatches(query, (batch, snapshot) => batch.update(snapshot.ref, changes));
}

export function deleteMatches(query) {
  return writeMatches(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
