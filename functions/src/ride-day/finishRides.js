import { FINISH_AFTER_MS, START_CLOSES_AFTER_MS } from '@rafaga/domain';
import { expireRide } from './expireRide.js';
import { finishRide } from './finishRide.js';

/** Runs `processRide` on every result of `query`, and returns one error per ride that failed. */
async function processRides(dependencies, query, processRide) {
  const errors = [];
  const snapshot = await query.select().get();
  for (const { id } of snapshot.docs) {
    try {
      await processRide(dependencies, id);
    } catch (cause) {
      errors.push(
        new Error(`${processRide.name} failed for ride ${id}: ${cause.message}`, { cause }),
      );
    }
  }
  return errors;
}

/**
 * Expires rides that were never started and finishes those started 12 hours ago.
 * Failures are thrown together at the end; the next run selects those rides again.
 */
export async function finishRides(dependencies) {
  const { db, getNow } = dependencies;
  const expiredRides = db
    .collection('rides')
    .where('status', '==', 'scheduled')
    .where('startsAt', '<', new Date(getNow() - START_CLOSES_AFTER_MS));
  const dueRides = db
    .collection('rides')
    .where('status', '==', 'started')
    .where('startedAt', '<=', new Date(getNow() - FINISH_AFTER_MS));

  const errors = [
    ...(await processRides(dependencies, expiredRides, expireRide)),
    ...(await processRides(dependencies, dueRides, finishRide)),
  ];
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map((error) => error.message).join('\n'));
  }
}
