/**
 * Deletes the follows in both directions between the riders of a block. A late delivery of the
 * trigger finds the block gone, and so keeps a follow created after unblocking.
 */
export async function removeFollowsBetween({ db }, { blockerId, blockedId }) {
  const block = await db.doc(`blocks/${blockerId}_${blockedId}`).get();
  if (!block.exists) return;

  await db
    .batch()
    .delete(db.doc(`follows/${blockerId}_${blockedId}`))
    .delete(db.doc(`follows/${blockedId}_${blockerId}`))
    .commit();
}
