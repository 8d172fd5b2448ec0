import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertEmulatorsInstalled, assertPortsFree } from './prerequisites.js';

test('a missing Firebase CLI is named', () => {
  expect(() => assertEmulatorsInstalled('/nonexistent')).toThrow('The Firebase CLI is not on PATH');
});

test('a busy port is named with its service', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const error = await assertPortsFree({ firestore: port }).catch((rejection) => rejection);
  server.close();

  expect(error.message).toContain(`Port ${port} (firestore) is in use`);
});
