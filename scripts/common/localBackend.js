import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorSettings.js';
import { emulatorVariables, ports } from './environment.js';

Object.assign(process.env, emulatorVariables);

const app = initializeApp({ projectId: PROJECT_ID }, 'local');

/** Dependencies for handlers that run outside the Functions emulator and send no mail. */
export const dependencies = { db: getFirestore(app), auth: getAuth(app), getNow: Date.now };

async function requestHub(operation) {
  const url = `http://${LOOPBACK_HOST}:${ports.hub}/functions/${operation}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned ${response.status}`);
}

export async function runWithoutTriggers(callback) {
  await requestHub('disableBackgroundTriggers');
  try {
    return await callback();
  } finally {
    await requestHub('enableBackgroundTriggers');
  }
}
