import { randomBytes } from 'node:crypto';
import { buildNewRide, buildStops, DAY_MS, RIDE_BOUNDS } from '@rafaga/domain';
import { readRecord, requireProfile } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { buildParticipation } from '../participation/buildParticipation.js';
import { syncParticipationCopies, syncRoleNames } from '../profiles/syncNewCopies.js';
import { assertStartTime, requireGuideName } from './rideGuards.js';

const QR_SECRET_BYTE_COUNT = 16;

/** Records one more creation, or refuses when the last 24 hours already hold the maximum. */
async function consumeDailyQuota(db, transaction, { profileId, now }) {
  const quotaRef = db.doc(`profiles/${profileId}/private/rideQuota`);
  const creationTimes = (await transaction.get(quotaRef)).get('creationTimes') ?? [];
  const recentTimes = creationTimes.filter((time) => time.toMillis() > now - DAY_MS);
  const { max } = RIDE_BOUNDS.dailyRideCount;
  if (recentTimes.length >= max) {
    const message = `Profile ${profileId} created ${max} rides in the last 24 hours`;
    throw createRefusal('daily-ride-limit', message, { max });
  }
  transaction.set(quotaRef, { creationTimes: [...recentTimes, new Date(now)] });
}

async function addRideDocuments(dependencies, transaction, { organiser, input }) {
  const { db, getNow } = dependencies;
  const now = getNow();
  assertStartTime(input.startsAt, now);
  const { guideId } = input;
  const guideName = await requireGuideName(db, { organiserId: organiser.id, guideId });
  await consumeDailyQuota(db, transaction, { profileId: organiser.id, now });

  const ride = buildNewRide(input, { organiser, guideName, now });
  const { id: rideId, ...fields } = ride;
  const rideRef = db.doc(`rides/${rideId}`);
  transaction.create(rideRef, {
    ...fields,
    startsAt: new Date(ride.startsAt),
    createdAt: new Date(now),
  });
  for (const stop of buildStops(input)) {
    transaction.create(rideRef.collection('stops').doc(String(stop.order)), stop);
  }
  transaction.create(rideRef.collection('private').doc('checkIn'), {
    qrSecret: randomBytes(QR_SECRET_BYTE_COUNT).toString('hex'),
  });
  transaction.create(
    rideRef.collection('participations').doc(organiser.id),
    await buildParticipation(db, { ride, profile: organiser, now }),
  );
  addNotifications(dependencies, transaction, {
    kind: 'guide-assigned',
    ride,
    recipientIds: [guideId],
    actorId: organiser.id,
  });
}

/** Creates the ride `input.rideId` with the caller joined. A replay returns the existing ride. */
export async function createRide(dependencies, caller, input) {
  const { db } = dependencies;
  const organiser = await requireProfile(db, caller.profileId);
  const rideRef = db.doc(`rides/${input.rideId}`);

  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(rideRef);
    if (!snapshot.exists) {
      await addRideDocuments(dependencies, transaction, { organiser, input });
    } else if (snapshot.get('organiserId') !== organiser.id) {
      throw createRefusal('not-organiser', `Ride ${input.rideId} belongs to another organiser`);
    }
  });
  await Promise.all([
    syncParticipationCopies(dependencies, { rideId: input.rideId, profileId: organiser.id }),
    syncRoleNames(dependencies, input.rideId),
  ]);

  const [ride, participation] = await Promise.all([
    readRecord(rideRef),
    readRecord(rideRef.collection('participations').doc(organiser.id)),
  ]);
  return { ride, participation };
}
