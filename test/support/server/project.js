import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { clearProject } from '../emulatorRequests.js';
import { assertIndexesDeclared } from '../indexCoverage.js';

/** Each test file has a project of its own, so no trigger fires and files run in parallel. */
export const projectId = `demo-${randomUUID().slice(0, 18)}`;

const app = initializeApp({ projectId }, projectId);

export const db = getFirestore(app);
export const auth = getAuth(app);

export function clearEmulators() {
  return clearProject(projectId);
}

afterAll(() => assertIndexesDeclared(projectId));

afterAll(async () => {
  await clearEmulators();
  await deleteApp(app);
});
