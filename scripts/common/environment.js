import { getPorts, LOOPBACK_HOST } from '../../dev/emulatorSettings.js';

/** Added to every port, so that tests run while `npm run dev` is up. */
export const portOffset = Number(process.env.RAFAGA_PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);

/** The variables that direct the Admin SDK to the emulators. */
export const emulatorVariables = {
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
