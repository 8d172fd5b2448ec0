export const PROJECT_ID = 'demo-rafaga';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  smtp: 2525,
  hub: 4400,
  logging: 4500,
  functions: 5001,
  firestore: 8080,
  phone: 8081,
  preview: 8082,
  auth: 9099,
  firestoreWebsocket: 9150,
  eventarc: 9299,
  tasks: 9499,
  functionsDebugger: 9233,
};

/**
 * Returns every local port. Offsets that are multiples of 10 below 100 never overlap, but browsers
 * refuse the Functions port of offset 60.
 */
export function getPorts(portOffset = 0) {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}
