import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { clearEmulators, projectId } from '../support/server/index.js';

let environment;
const clients = new Map();

beforeAll(async () => {
  // The SDK logs each denied write, which these tests expect.
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
});
beforeEach(clearEmulators);
afterAll(() => environment.cleanup());

/** Returns the client SDK's Firestore for `profileId`, or for a signed-out caller when null. */
export function getClient(profileId) {
  if (!clients.has(profileId)) {
    const context = profileId
      ? environment.authenticatedContext(profileId)
      : environment.unauthenticatedContext();
    clients.set(profileId, context.firestore());
  }
  return clients.get(profileId);
}
