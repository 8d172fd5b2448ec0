import { dependencies } from '../../../scripts/common/localBackend.js';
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
