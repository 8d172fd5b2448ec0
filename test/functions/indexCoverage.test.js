import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';
import { assertIndexesDeclared } from '../support/indexCoverage.js';

async function checkQuery(createQuery) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const db = new Firestore({ projectId });
  await createQuery(db).get();
  await db.terminate();
  return assertIndexesDeclared(projectId);
}

test('a sorted query without a declared index is reported', async () => {
  const result = checkQuery((db) =>
    db.collection('rides').where('km', '==', 1).orderBy('createdAt'),
  );

  await expect(result).rejects.toThrow('COLLECTION rides: km ASCENDING, createdAt ASCENDING');
});

test('a collection-group query without a field override is reported', async () => {
  const result = checkQuery((db) => db.collectionGroup('stops').where('label', '==', 'Ronda'));

  await expect(result).rejects.toThrow('COLLECTION_GROUP stops: label ASCENDING');
});

test('equalities within one collection need no declared index', async () => {
  const result = checkQuery((db) =>
    db.collection('rides').where('km', '==', 1).where('pace', '==', null),
  );

  await expect(result).resolves.toBeUndefined();
});
