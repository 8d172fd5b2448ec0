import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command, searchPath = process.env.PATH) {
  return searchPath
    .split(delimiter)
    .map((directory) => join(directory, command))
    .find(existsSync);
}

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((name) => findExecutable(name)).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return path;
}

export function assertEmulatorsInstalled(searchPath = process.env.PATH) {
  if (!findExecutable('firebase', searchPath)) {
    throw new Error(
      'The Firebase CLI is not on PATH: run `npm install --global firebase-tools@14`.',
    );
  }
  if (!findExecutable('java', searchPath)) {
    throw new Error('Java is not on PATH: the Firestore emulator needs Java 17 or later.');
  }
}

function isPortFree(port) {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(portsByName) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new Error(`Port ${port} (${name}) is in use: stop the program that listens on it.`);
    }
  }
}
