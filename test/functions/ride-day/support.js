import { readRecord, readRecords } from '../../../functions/src/common/readRecords.js';
import {
  addParticipation,
  addRide,
  addRider,
  db,
  getPointNorthOf,
  NOW,
  SEVILLA,
} from '../../support/server/index.js';

export const POSITION_AT_START = { ...SEVILLA, accuracy: 10 };

export function getPositionAt(distanceMeters, accuracy = 10) {
  return { ...getPointNorthOf(SEVILLA, distanceMeters / 1000), accuracy };
}

/** Adds a 120 km ride that is due at `NOW`, with its organiser and one joined rider. */
export async function addGroupRide(rideFields, riderFields) {
  const [organiser, rider] = await Promise.all([addRider(), addRider(riderFields)]);
  const ride = await addRide(organiser, { startsAt: NOW, km: 120, ...rideFields });
  await addParticipation(ride, rider);
  return { organiser, rider, ride };
}

export function addStartedRide(rideFields, riderFields) {
  return addGroupRide({ status: 'started', startedAt: NOW, ...rideFields }, riderFields);
}

export function readProfile({ id }) {
  return readRecord(db.doc(`profiles/${id}`));
}

export function readRide({ id }) {
  return readRecord(db.doc(`rides/${id}`));
}

export function readParticipation(ride, rider) {
  return readRecord(db.doc(`rides/${ride.id}/participations/${rider.id}`));
}

export function readPointsEvents({ id }) {
  return readRecords(db.collection('pointsEvents').where('profileId', '==', id));
}

export function readCoRiders({ id }) {
  return readRecords(db.collection(`profiles/${id}/coRiders`));
}

export async function readNotificationKinds({ id }) {
  const notifications = await readRecords(db.collection(`profiles/${id}/notifications`));
  return notifications.map((notification) => notification.kind);
}
