import { randomUUID } from 'node:crypto';
import { reconcileDocuments } from '../../../functions/src/profiles/reconcileDocuments.js';
import { db } from '../../support/server/index.js';

/** Returns a document whose `copy` should equal its `source`, and a reader that a test can race. */
async function createScenario(runAfterFirstRead) {
  const documentRef = db.doc(`scenarios/${randomUUID()}`);
  await documentRef.set({ source: 'first', copy: null });
  const afterRead = jest.fn().mockImplementationOnce(() => runAfterFirstRead(documentRef));

  async function readTargets() {
    const snapshot = await documentRef.get();
    await afterRead();
    return snapshot.exists ? [{ snapshot, fields: { copy: snapshot.get('source') } }] : [];
  }
  return { documentRef, readTargets };
}

test('uses the newer source when it changes between the read and the write', async () => {
  const { documentRef, readTargets } = await createScenario((ref) =>
    ref.update({ source: 'second' }),
  );

  await reconcileDocuments(readTargets);

  expect((await documentRef.get()).get('copy')).toBe('second');
});

test('does not recreate a document deleted between the read and the write', async () => {
  const { documentRef, readTargets } = await createScenario((ref) => ref.delete());

  await reconcileDocuments(readTargets);

  expect((await documentRef.get()).exists).toBe(false);
});

test('writes nothing when the fields already match', async () => {
  const snapshot = { get: () => ({ naked: true }), ref: { update: jest.fn() } };

  await reconcileDocuments(async () => [{ snapshot, fields: { types: { naked: true } } }]);

  expect(snapshot.ref.update).not.toHaveBeenCalled();
});
