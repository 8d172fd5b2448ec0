import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getClient } from './clients.js';

/** Resolves to `allowed` or `denied`. Any other failure rejects. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

function runQuery(source, equalities = {}) {
  const filters = Object.entries(equalities).map(([field, value]) => where(field, '==', value));
  return getOutcome(getDocsFromServer(query(source, ...filters)));
}

/** Returns requests made as `profileId` (null is signed out). Each resolves to its outcome. */
export function actAs(profileId) {
  const db = getClient(profileId);
  return {
    get: (path) => getOutcome(getDocFromServer(doc(db, path))),
    list: (path, equalities) => runQuery(collection(db, path), equalities),
    listGroup: (name, equalities) => runQuery(collectionGroup(db, name), equalities),
    set: (path, data) => getOutcome(setDoc(doc(db, path), data)),
    update: (path, data) => getOutcome(updateDoc(doc(db, path), data)),
    delete: (path) => getOutcome(deleteDoc(doc(db, path))),
  };
}
