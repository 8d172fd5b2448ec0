/** Converts a snapshot of either Firestore SDK to `{ id, ...fields }`, with times in milliseconds. */
export function toRecord(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    typeof value?.toMillis === 'function' ? value.toMillis() : value,
  ]);
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}
