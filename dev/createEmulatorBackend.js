import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createApi } from '../src/services/firebase/createApi.js';
import { createFirebase } from '../src/services/firebase/createFirebase.js';
import { getPorts, PROJECT_ID } from './emulatorSettings.js';

export function createEmulatorBackend({ host, portOffset, persistence }) {
  const ports = getPorts(portOffset);
  const options = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
  const firebase = createFirebase({ options, persistence });

  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  return { auth: firebase.auth, api: createApi(firebase) };
}
