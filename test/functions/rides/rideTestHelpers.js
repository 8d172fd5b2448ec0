import { randomUUID } from 'node:crypto';
import { DAY_MS, rideInputSchema } from '@rafaga/domain';
import { readRecord, readRecords } from '../../../functions/src/common/readRecords.js';
import { db, NOW, SEVILLA } from '../../support/server/index.js';

/** Returns parsed input whose time and start point equal those of an `addRide` default. */
export function buildRideInput(fields) {
  return rideInputSchema.parse({
    rideId: randomUUID(),
    title: 'Sierra Norte loop',
    startsAt: NOW + 2 * DAY_MS,
    start: { ...SEVILLA, label: 'Gasolinera de Triana' },
    stops: [],
    riderLimit: 10,
    tags: ['curves'],
    km: 120,
    minutes: 145,
    ...fields,
  });
}

export function readRide(rideId) {
  return readRecord(db.doc(`rides/${rideId}`));
}

export function readRideCollection(rideId, collectionId) {
  return readRecords(db.collection(`rides/${rideId}/${collectionId}`));
}

export async function readNotificationKinds(profile) {
  const notifications = await readRecords(db.collection(`profiles/${profile.id}/notifications`));
  return notifications.map(({ kind }) => kind);
}

/** Returns what `rejects.toMatchObject` expects of a refusal. */
export function buildRefusal(reason) {
  return { details: { reason } };
}
