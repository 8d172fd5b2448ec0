import { TEST_LOGIN_ID } from '../../../dev/seed/riders.js';
import { seedDatabase } from '../../../dev/seed/seedDatabase.js';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { dependencies, runWithoutTriggers } from '../../../scripts/common/localBackend.js';
import { createFactories } from '../factories.js';

export { dependencies };
export const { db, auth } = dependencies;

const factories = createFactories(db, Date.now);

export const { addMotorcycle, addRide, addParticipation } = factories;

/** Adds a profile and its Auth user, and resolves to the profile record with its `email`. */
export async function addRider({ email, ...fields } = {}) {
  const profile = await factories.addRider(fields);
  const user = await auth.createUser({
    uid: profile.id,
    email: email ?? `${profile.id}@example.com`,
  });
  return { ...profile, email: user.email };
}

/** Adds the development seed, which takes several seconds, and resolves to its test login. */
export async function addSampleData({ hasRideDay = false } = {}) {
  await runWithoutTriggers(() => seedDatabase(dependencies, { hasRideDay }));
  return readRecord(db.doc(`profiles/${TEST_LOGIN_ID}`));
}
