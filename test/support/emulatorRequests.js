import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings.js';
import { ports } from '../../scripts/common/environment.js';

async function requestEmulator(port, method, path, body) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${path}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Deletes every document and every Auth user of the project. */
export async function clearProject(projectId) {
  await Promise.all([
    requestEmulator(ports.firestore, 'DELETE', `${projectId}/databases/(default)/documents`),
    requestEmulator(ports.auth, 'DELETE', `${projectId}/accounts`),
  ]);
}

export async function loadSecurityRules(projectId) {
  const rules = { files: [{ content: readFileSync('firestore.rules', 'utf8') }] };
  await requestEmulator(ports.firestore, 'PUT', `${projectId}:securityRules`, { rules });
}

/** Returns the emulator's report of each index that the project's queries have needed. */
export async function fetchIndexUsage(projectId) {
  const path = `${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const { reports = [] } = await requestEmulator(ports.firestore, 'GET', path);
  return reports;
}
