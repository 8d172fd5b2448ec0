import { createInterface } from 'node:readline';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorSettings.js';
import { emulatorVariables, ports } from './environment.js';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites.js';
import { startProcess } from './processes.js';
import { writeEmulatorProject } from './writeEmulatorProject.js';

const READY_LINE = /All emulators ready/;
const LOAD_FAILURE_LINE = /Failed to load function definition/;
/** The CLI prefixes its errors with `Error:` and the output of functions with `>`. */
const PRINTED_LINE = /^(Error:|>  (?!Debugger|For help|.*"severity":"DEBUG"))/;

/** Starts the emulators in `names` and resolves when they accept requests. */
export async function startEmulators({ names, host = LOOPBACK_HOST }) {
  assertEmulatorsInstalled();
  await assertPortsFree(ports);

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', names.join(',')];
  // With the debugger on, all functions share one process and one cold start.
  if (names.includes('functions')) args.push(`--inspect-functions=${ports.functionsDebugger}`);
  const child = startProcess('firebase', args, {
    cwd: writeEmulatorProject(host),
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: emulatorVariables.METADATA_SERVER_DETECTION,
      FORCE_COLOR: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (READY_LINE.test(line)) resolve();
      if (LOAD_FAILURE_LINE.test(line)) reject(new Error(line));
      if (PRINTED_LINE.test(line)) console.error(line);
    });
  });
}
