import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { buildMotorcycle, buildParticipation, buildProfile, buildRide } from './records.js';

export const QR_SECRET = '0123456789abcdef0123456789abcdef';

const TIME_FIELD_PATTERN = /At$/;

/** Inverts `toRecord`: drops `id` and converts times from milliseconds. */
export function toDocument({ id, ...fields }) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TIME_FIELD_PATTERN.test(name) && value !== null ? new Date(value) : value,
    ]),
  );
}

/** Returns functions that write documents as the server would have, and resolve to their records. */
export function createFactories(db, getNow) {
  /** `garagePoint` also writes the private garage document. */
  async function addRider({ id = randomUUID(), garagePoint, ...fields } = {}) {
    const profile = buildProfile({ id, garagePoint, ...fields });
    const batch = db.batch().set(db.doc(`profiles/${id}`), toDocument(profile));
    if (garagePoint) batch.set(db.doc(`profiles/${id}/private/garage`), garagePoint);
    await batch.commit();
    return profile;
  }

  /** Updates the owner's profile and the `owner` record. The first motorcycle becomes primary. */
  async function addMotorcycle(owner, { createdAt = getNow(), ...fields } = {}) {
    const motorcycle = buildMotorcycle({ id: randomUUID(), ...fields });
    const record = { ...motorcycle, ownerId: owner.id, createdAt };
    owner.primaryMotorcycleId ??= motorcycle.id;
    owner.primaryMotorcycle ??= motorcycle;
    owner.motorcycleTypes[motorcycle.type] = true;
    await db
      .batch()
      .set(db.doc(`profiles/${owner.id}/motorcycles/${motorcycle.id}`), toDocument(record))
      .update(db.doc(`profiles/${owner.id}`), {
        primaryMotorcycleId: owner.primaryMotorcycleId,
        primaryMotorcycle: owner.primaryMotorcycle,
        [`motorcycleTypes.${motorcycle.type}`]: true,
      })
      .commit();
    return record;
  }

  /** Also writes the stops, the QR secret and the organiser's participation. */
  async function addRide(organiser, { id = randomUUID(), stops = [], ...fields } = {}) {
    const organiserFields = { organiserId: organiser.id, organiserName: organiser.displayName };
    const ride = buildRide({ id, now: getNow(), stops, ...organiserFields, ...fields });
    const participation = buildParticipation(ride, organiser);
    const batch = db
      .batch()
      .set(db.doc(`rides/${id}`), toDocument(ride))
      .set(db.doc(`rides/${id}/private/checkIn`), { qrSecret: QR_SECRET })
      .set(db.doc(`rides/${id}/participations/${organiser.id}`), toDocument(participation));
    stops.forEach((stop, index) => {
      const order = index + 1;
      batch.set(db.doc(`rides/${id}/stops/${order}`), { rideId: id, order, ...stop });
    });
    await batch.commit();
    return ride;
  }

  /** Also increments the ride's `participantCount`. */
  async function addParticipation(ride, rider, fields) {
    const participation = buildParticipation(ride, rider, fields);
    await db
      .batch()
      .set(db.doc(`rides/${ride.id}/participations/${participation.id}`), toDocument(participation))
      .update(db.doc(`rides/${ride.id}`), { participantCount: FieldValue.increment(1) })
      .commit();
    return participation;
  }

  return { addRider, addMotorcycle, addRide, addParticipation };
}
