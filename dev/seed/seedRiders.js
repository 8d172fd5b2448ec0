import { DAY_MS, getAvailabilityKey } from '@rafaga/domain';
import { syncProfile } from '../../functions/src/profiles/syncProfile.js';
import { findLocality } from './findPoint.js';
import { MOTORCYCLES } from './motorcycles.js';
import {
  AVAILABILITY_PATTERNS,
  FOLLOWEE_IDS_BY_FOLLOWER,
  HIDDEN_RIDER_IDS,
  RIDERS,
} from './riders.js';

const ACCOUNT_AGE_MS = 120 * DAY_MS;
const GARAGE_OFFSET_DEGREES = 0.008;

export function getEmail(profileId) {
  return `${profileId}@example.com`;
}

function addGarage(batch, profileRef, { motorcycleKeys, createdAt }) {
  motorcycleKeys.forEach((key, index) => {
    batch.set(profileRef.collection('motorcycles').doc(key), {
      ...MOTORCYCLES[key],
      ownerId: profileRef.id,
      createdAt: new Date(createdAt.getTime() + index * DAY_MS),
    });
  });
}

function addAvailability(batch, profileRef, weekdaysBySlot) {
  for (const [slot, weekdays] of Object.entries(weekdaysBySlot)) {
    for (const weekday of weekdays) {
      const availabilityRef = profileRef
        .collection('availability')
        .doc(getAvailabilityKey(weekday, slot));
      batch.set(availabilityRef, { profileId: profileRef.id, weekday, slot });
    }
  }
}

/** Writes what the rider's own app would write, then runs what the triggers would. */
async function seedRider(dependencies, rider, index) {
  const { db, auth, getNow } = dependencies;
  const { id, displayName, ridingStyle, motorcycleKeys } = rider;
  const home = findLocality(rider.home);
  const createdAt = new Date(getNow() - ACCOUNT_AGE_MS);
  const profileRef = db.doc(`profiles/${id}`);

  const batch = db.batch();
  batch.set(profileRef, {
    displayName,
    homeLocality: home.name,
    homeLocalityId: home.id,
    ridingStyle,
    discoverable: !HIDDEN_RIDER_IDS.includes(id),
    primaryMotorcycleId: motorcycleKeys[0] ?? null,
    language: 'es',
    createdAt,
  });
  batch.set(profileRef.collection('private').doc('garage'), {
    lat: home.lat + GARAGE_OFFSET_DEGREES,
    lng: home.lng - GARAGE_OFFSET_DEGREES,
  });
  addGarage(batch, profileRef, { motorcycleKeys, createdAt });
  addAvailability(batch, profileRef, AVAILABILITY_PATTERNS[index % AVAILABILITY_PATTERNS.length]);
  for (const followeeId of FOLLOWEE_IDS_BY_FOLLOWER[id] ?? []) {
    batch.set(db.doc(`follows/${id}_${followeeId}`), { followerId: id, followeeId, createdAt });
  }
  await batch.commit();

  await syncProfile(dependencies, id);
  await auth.createUser({ uid: id, email: getEmail(id), emailVerified: true });
}

export async function seedRiders(dependencies) {
  await Promise.all(RIDERS.map((rider, index) => seedRider(dependencies, rider, index)));
}
