import { spawn } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

const children = new Set();
let isStopping = false;

function interruptProcessGroup(child) {
  try {
    process.kill(-child.pid, 'SIGINT');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** Stops every process from `startProcess`, waits for each to exit, and exits. */
async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(
    [...children].map((child) => {
      interruptProcessGroup(child);
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/**
 * Starts a process whose exit stops the script, with the same exit code. It has its own process
 * group, so it receives one SIGINT: on a second, the Firebase CLI exits and leaves Java running.
 */
export function startProcess(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', detached: true, ...options });
  child.once('spawn', () => children.add(child));
  child.once('error', stopWithError);
  child.once('exit', (exitCode) => {
    children.delete(child);
    // Its own children may still be running.
    interruptProcessGroup(child);
    stopAll(exitCode ?? 1);
  });
  return child;
}

function stopWithError(error) {
  if (!isStopping) console.error(error.message);
  stopAll(1);
}

/** Runs `main`. A signal or an error, which is printed as one line, stops the child processes. */
export function runScript(main) {
  for (const signal of STOP_SIGNALS) process.on(signal, () => stopAll(INTERRUPTED_EXIT_CODE));
  process.on('uncaughtException', stopWithError);
  main().catch(stopWithError);
}
