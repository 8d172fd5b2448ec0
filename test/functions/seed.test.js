import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { readRecord, readRecords } from '../../functions/src/common/readRecords.js';
import { auth, createDependencies, db } from '../support/server/index.js';

const SEED_TIMEOUT_MS = 120_000;

beforeAll(() => seedDatabase(createDependencies()), SEED_TIMEOUT_MS);

test('the seed has a ride in every status', async () => {
  const rides = await readRecords(db.collection('rides'));

  expect(new Set(rides.map((ride) => ride.status))).toEqual(
    new Set(['scheduled', 'started', 'finished', 'cancelled']),
  );
});

test('the seed has a full ride', async () => {
  const rides = await readRecords(db.collection('rides').where('status', '==', 'scheduled'));

  expect(rides.filter((ride) => ride.participantCount === ride.riderLimit)).toHaveLength(1);
});

test('the test login has six consecutive weeks of history', async () => {
  const { uid } = await auth.getUserByEmail('lucia@example.com');

  expect(await readRecord(db.doc(`profiles/${uid}`))).toMatchObject({
    checkedInRideCount: 6,
    organisedRideCount: 1,
    streakWeeks: 6,
  });
});
