// Usage: node scripts/withEmulators.js <comma-separated emulators> <command> [arguments…]
import { emulatorVariables } from './common/environment.js';
import { runScript, startProcess } from './common/processes.js';
import { startEmulators } from './common/startEmulators.js';

const [names, command, ...args] = process.argv.slice(2);

runScript(async () => {
  await startEmulators({ names: names.split(',') });
  startProcess(command, args, { env: { ...process.env, ...emulatorVariables } });
});
