import { buildStops, getRideFields } from '@rafaga/domain';
import { readRecord } from '../common/readRecords.js';
import { createRefusal } from '../common/refusal.js';
import { runRideTransaction } from '../common/runRideTransaction.js';
import { addNotifications } from '../notifications/addNotifications.js';
import { syncRoleNames } from '../profiles/syncNewCopies.js';
import { readParticipantIds } from './readParticipantIds.js';
import {
  assertOrganiser,
  assertScheduled,
  assertStartTime,
  requireGuideName,
} from './rideGuards.js';

function assertRiderLimit({ id, participantCount }, riderLimit) {
  if (riderLimit < participantCount) {
    const message = `riderLimit ${riderLimit} is below the ${participantCount} joined to ride ${id}`;
    throw createRefusal('limit-below-joined', message, { participantCount });
  }
}

function replaceStops({ ride, rideRef, batch }, stops) {
  const getStopRef = (order) => rideRef.collection('stops').doc(String(order));
  for (const stop of stops) batch.set(getStopRef(stop.order), stop);

  const previousStopCount = ride.routeCoordinates.length - 1;
  for (let order = stops.length + 1; order <= previousStopCount; order += 1) {
    batch.delete(getStopRef(order));
  }
}

async function propagateChanges(dependencies, { ride, rideRef, batch }, updatedRide) {
  const participantIds = await readParticipantIds(rideRef);
  const groupIds = [...participantIds, updatedRide.guideId];
  const notifyRiders = (kind, recipientIds) =>
    addNotifications(dependencies, batch, {
      kind,
      ride: updatedRide,
      recipientIds,
      actorId: ride.organiserId,
    });

  if (updatedRide.startsAt !== ride.startsAt) {
    notifyRiders('ride-time-changed', groupIds);
    // With `update`, a concurrent leave would fail the batch as NOT_FOUND, which is not retried.
    const copy = { rideStartsAt: new Date(updatedRide.startsAt) };
    for (const participantId of participantIds) {
      batch.set(rideRef.collection('participations').doc(participantId), copy, { merge: true });
    }
  }
  if (updatedRide.startLat !== ride.startLat || updatedRide.startLng !== ride.startLng) {
    notifyRiders('ride-start-point-changed', groupIds);
  }
  if (updatedRide.guideId !== ride.guideId) notifyRiders('guide-assigned', [updatedRide.guideId]);
}

/** Replaces the editable fields and the stops of a scheduled ride, and returns its new record. */
export async function updateRide(dependencies, caller, input) {
  const { db, getNow } = dependencies;
  const { rideId } = input;

  await runRideTransaction(db, rideId, async (transaction) => {
    const { ride } = transaction;
    assertOrganiser(ride, caller.profileId);
    assertScheduled(ride);
    assertRiderLimit(ride, input.riderLimit);
    if (input.startsAt !== ride.startsAt) assertStartTime(input.startsAt, getNow());
    const { guideId = ride.guideId } = input;
    const guideName =
      guideId === ride.guideId
        ? ride.guideName
        : await requireGuideName(db, { organiserId: ride.organiserId, guideId });

    const fields = { ...getRideFields(input), guideId, guideName };
    replaceStops(transaction, buildStops(input));
    await propagateChanges(dependencies, transaction, { ...ride, ...fields });
    return { rideChanges: { ...fields, startsAt: new Date(fields.startsAt) } };
  });
  await syncRoleNames(dependencies, rideId);
  return { ride: await readRecord(db.doc(`rides/${rideId}`)) };
}
