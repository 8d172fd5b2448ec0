import { parseArgs } from 'node:util';
import { LOOPBACK_HOST } from '../dev/emulatorSettings.js';
import { TEST_LOGIN_ID } from '../dev/seed/riders.js';
import { seedDatabase } from '../dev/seed/seedDatabase.js';
import { getEmail } from '../dev/seed/seedRiders.js';
import { finishRides } from '../functions/src/ride-day/finishRides.js';
import { ports } from './common/environment.js';
import { dependencies, runWithoutTriggers } from './common/localBackend.js';
import { runScript, startProcess } from './common/processes.js';
import { startEmulators } from './common/startEmulators.js';
import { startMailServer } from './common/startMailServer.js';

const FINISH_INTERVAL_MS = 60_000;
const OPTIONS = { empty: { type: 'boolean' }, lan: { type: 'boolean' } };

function printMessage({ to, subject, code }) {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `E-mail to ${to}: ${subject}`);
}

/** The Functions emulator never runs scheduled functions. */
function scheduleRideFinishing() {
  setInterval(() => finishRides(dependencies).catch(console.error), FINISH_INTERVAL_MS);
}

function startMetro(args, stdio) {
  // `--offline` cannot be combined with `--localhost` or `--lan`; the variable can.
  const env = { ...process.env, EXPO_OFFLINE: '1', BROWSER: 'none' };
  startProcess('expo', ['start', ...args], { env, stdio });
}

function printInstructions({ empty, lan }) {
  const login = empty
    ? 'any address'
    : `${getEmail(TEST_LOGIN_ID)}, or any address for a new rider`;
  const phone = lan ? 'scan the QR code below' : 'simulator only; add `-- --lan` for a real phone';
  console.log(`
Ráfaga is running. Ctrl-C stops everything.
  Browser preview    http://localhost:${ports.preview}
  Development build  ${phone}
  Sign in as         ${login}; the code is printed here
`);
}

runScript(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });

  console.log('Starting the Firebase emulators…');
  const host = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  await startEmulators({ names: ['auth', 'firestore', 'functions'], host });
  await startMailServer(printMessage);

  if (!options.empty) {
    console.log('Adding sample riders and rides…');
    await runWithoutTriggers(() => seedDatabase(dependencies));
  }
  scheduleRideFinishing();

  startMetro(
    ['dev/preview', '--web', '--localhost', `--port=${ports.preview}`],
    ['ignore', 'ignore', 'inherit'],
  );
  startMetro(
    ['dev/phone', '--dev-client', options.lan ? '--lan' : '--localhost', `--port=${ports.phone}`],
    'inherit',
  );
  printInstructions(options);
});
