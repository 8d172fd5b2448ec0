import { DAY_MS } from '@rafaga/domain';
import { buildRidePlan } from './buildRidePlan.js';
import { PAST_RIDES, RIDE_DAY_RIDES, UPCOMING_RIDES } from './rides.js';
import { seedRiders } from './seedRiders.js';
import { seedCurrentRide, seedPastRide } from './seedRides.js';

async function markOldNotificationsRead({ db, getNow }) {
  const snapshot = await db.collectionGroup('notifications').get();
  const batch = db.batch();
  for (const notification of snapshot.docs) {
    const createdAt = notification.get('createdAt');
    if (createdAt.toMillis() < getNow() - DAY_MS)
      batch.update(notification.ref, { readAt: createdAt });
  }
  await batch.commit();
}

/**
 * Fills an empty project by calling the real handlers with a shifted clock, so that every derived
 * value is consistent. Triggers must be off. `hasRideDay` adds a started and an imminent ride.
 */
export async function seedDatabase(dependencies, { hasRideDay = true } = {}) {
  const buildPlan = (plan) => buildRidePlan(plan, dependencies.getNow());
  const seedCurrentRides = (plans) =>
    Promise.all(plans.map((plan) => seedCurrentRide(dependencies, buildPlan(plan))));

  await seedRiders(dependencies);
  for (const plan of PAST_RIDES) await seedPastRide(dependencies, buildPlan(plan));
  await seedCurrentRides(UPCOMING_RIDES);
  if (hasRideDay) await seedCurrentRides(RIDE_DAY_RIDES);
  await markOldNotificationsRead(dependencies);
}
