import { disableNetwork, doc } from 'firebase/firestore';
import { createClient } from '../../src/services/firebase/client.js';
import { createConnectionApi } from '../../src/services/firebase/connectionApi.js';
import { createSignedInSdk } from '../support/server/client.js';
import { addRider } from '../support/server/index.js';

async function createConnection() {
  const rider = await addRider();
  const sdk = await createSignedInSdk(rider.id);
  const onReachabilityChange = jest.fn();
  const client = createClient(sdk, onReachabilityChange);
  return {
    rider,
    db: sdk.db,
    onReachabilityChange,
    connection: createConnectionApi(client, new Set()),
    readProfile: () => client.readRecord(doc(sdk.db, 'profiles', rider.id)),
  };
}

test('a read that begins during a reconnection succeeds', async () => {
  const { rider, connection, readProfile } = await createConnection();

  const [, profile] = await Promise.all([connection.reconnect(), readProfile()]);

  expect(profile.id).toBe(rider.id);
});

test('a successful probe makes reads work again', async () => {
  const { rider, db, connection, readProfile } = await createConnection();
  await disableNetwork(db);

  await connection.probeServer(rider.id);

  await expect(readProfile()).resolves.toMatchObject({ id: rider.id });
});

test('no probe starts while another is in flight', async () => {
  const { rider, connection, onReachabilityChange } = await createConnection();

  await Promise.all([connection.probeServer(rider.id), connection.probeServer(rider.id)]);

  expect(onReachabilityChange.mock.calls).toEqual([[true]]);
});
