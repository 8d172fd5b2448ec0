import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { LOOPBACK_HOST } from '../../../dev/emulatorSettings.js';
import { ports } from '../../../scripts/common/environment.js';
import { loadSecurityRules } from '../emulatorRequests.js';
import { auth as adminAuth, projectId } from './project.js';

const apps = [];

/** Returns `{ app, auth, db }` of the client SDK, signed in as `profileId` and bound by the rules. */
export async function createSignedInSdk(profileId) {
  if (apps.length === 0) await loadSecurityRules(projectId);

  const app = initializeApp({ projectId, apiKey: 'emulator' }, randomUUID());
  apps.push(app);
  const auth = getAuth(app);
  const db = getFirestore(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, LOOPBACK_HOST, ports.firestore);
  await signInWithCustomToken(auth, await adminAuth.createCustomToken(profileId));
  return { app, auth, db };
}

afterAll(() => Promise.all(apps.map(deleteApp)));
