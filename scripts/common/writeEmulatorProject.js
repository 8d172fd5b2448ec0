import { mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { getFunctionParameters, getFunctionSecrets } from '../../dev/functionSettings.js';
import { portOffset, ports } from './environment.js';

const LINKED_PATHS = [
  'firestore.rules',
  'functions/domain',
  'functions/index.js',
  'functions/package.json',
  'functions/src',
];

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function buildFirebaseConfig(host) {
  const { source, runtime, ignore } = JSON.parse(readFileSync('firebase.json', 'utf8')).functions;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source, runtime, ignore },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a Firebase project directory that links to the sources, and returns its path. The CLI
 * reads ports and secrets only from files, so each port offset needs a directory of its own.
 */
export function writeEmulatorProject(host) {
  const directory = resolve('build', `emulators-${portOffset}`);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(join(directory, 'functions'), { recursive: true });
  for (const path of LINKED_PATHS) symlinkSync(resolve(path), join(directory, path));

  const files = {
    'firebase.json': JSON.stringify(buildFirebaseConfig(host), null, 2),
    'functions/.env.local': formatDotenv(getFunctionParameters(ports)),
    'functions/.secret.local': formatDotenv(getFunctionSecrets(ports)),
  };
  for (const [path, content] of Object.entries(files))
    writeFileSync(join(directory, path), content);
  return directory;
}
