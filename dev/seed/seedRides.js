import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rafaga/domain';
import { joinRide } from '../../functions/src/participation/joinRide.js';
import { checkIn } from '../../functions/src/ride-day/checkIn.js';
import { finishRides } from '../../functions/src/ride-day/finishRides.js';
import { startRide } from '../../functions/src/ride-day/startRide.js';
import { cancelRide } from '../../functions/src/rides/cancelRide.js';
import { createRide } from '../../functions/src/rides/createRide.js';
import { updateRide } from '../../functions/src/rides/updateRide.js';
import { TEST_LOGIN_ID } from './riders.js';

const PUBLICATION_LEAD_MS = 2 * DAY_MS;

const withClockAt = (dependencies, time) => ({ ...dependencies, getNow: () => time });
const asCaller = (profileId) => ({ profileId, ipAddress: null });

async function publishRide(dependencies, { input, organiserId, riderIds }) {
  const publishedAt = Math.min(input.startsAt, dependencies.getNow()) - PUBLICATION_LEAD_MS;
  await createRide(withClockAt(dependencies, publishedAt), asCaller(organiserId), input);
  for (const [index, riderId] of riderIds.entries()) {
    const joinedAt = publishedAt + (index + 1) * HOUR_MS;
    await joinRide(withClockAt(dependencies, joinedAt), asCaller(riderId), input);
  }
}

async function startAndCheckIn(dependencies, { input, organiserId }, riderIds) {
  const { lat, lng } = input.start;
  const request = { rideId: input.rideId, position: { lat, lng, accuracy: 10 } };
  const atStart = withClockAt(dependencies, input.startsAt);
  await startRide(atStart, asCaller(organiserId), request);
  await Promise.all(riderIds.map((riderId) => checkIn(atStart, asCaller(riderId), request)));
}

export async function seedPastRide(dependencies, plan) {
  await publishRide(dependencies, plan);
  if (!plan.isNeverStarted) await startAndCheckIn(dependencies, plan, plan.riderIds);
  await finishRides(withClockAt(dependencies, plan.input.startsAt + 13 * HOUR_MS));
}

export async function seedCurrentRide(dependencies, plan) {
  const { input, organiserId, riderIds } = plan;
  const now = dependencies.getNow();
  await publishRide(dependencies, plan);

  if (plan.isCancelled) {
    await cancelRide(withClockAt(dependencies, now - 3 * HOUR_MS), asCaller(organiserId), input);
  }
  if (plan.isDelayed) {
    const delayedInput = { ...input, startsAt: input.startsAt + 30 * MINUTE_MS };
    await updateRide(
      withClockAt(dependencies, now - 20 * HOUR_MS),
      asCaller(organiserId),
      delayedInput,
    );
  }
  if (input.startsAt < now) {
    const arrivedIds = riderIds.filter((id) => id !== TEST_LOGIN_ID).slice(0, 3);
    await startAndCheckIn(dependencies, plan, arrivedIds);
  }
}
