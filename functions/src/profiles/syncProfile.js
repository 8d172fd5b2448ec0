import {
  findPrimaryMotorcycle,
  getApproximatePoint,
  getAvailabilityKey,
  getGeohashFields,
  getLocalityById,
  getNamePrefixes,
  INITIAL_PROGRESS,
  toMotorcycleCopy,
} from '@rafaga/domain';
import { readRecord, readRecords } from '../common/readRecords.js';
import { reconcileDocuments } from './reconcileDocuments.js';

const NO_LOCATION_FIELDS = {
  garageLat: null,
  garageLng: null,
  geohash3: null,
  geohash4: null,
  geohash5: null,
};

function toFlagMap(keys) {
  return Object.fromEntries(keys.map((key) => [key, true]));
}

function getMissingProgressFields(profile) {
  return Object.fromEntries(
    Object.entries(INITIAL_PROGRESS).filter(([name]) => !(name in profile)),
  );
}

function getLocationFields(profile, garagePoint) {
  // Security rules cannot check that `homeLocalityId` names a bundled locality.
  const exactPoint = garagePoint ?? getLocalityById(profile.homeLocalityId);
  if (!exactPoint) return NO_LOCATION_FIELDS;

  const point = getApproximatePoint(exactPoint);
  return { garageLat: point.lat, garageLng: point.lng, ...getGeohashFields(point) };
}

function getGarageFields(profile, motorcycles) {
  const primaryMotorcycle = findPrimaryMotorcycle(motorcycles, profile.primaryMotorcycleId);
  return {
    primaryMotorcycleId: primaryMotorcycle?.id ?? null,
    primaryMotorcycle: toMotorcycleCopy(primaryMotorcycle),
    motorcycleTypes: toFlagMap(motorcycles.map((motorcycle) => motorcycle.type)),
  };
}

async function readProfileTargets(profileRef) {
  // The profile is read first: a later read could name a motorcycle that `motorcycles` lacks.
  const snapshot = await profileRef.get();
  if (!snapshot.exists) return [];

  const profile = snapshot.data();
  const [motorcycles, availability, garagePoint] = await Promise.all([
    readRecords(profileRef.collection('motorcycles')),
    readRecords(profileRef.collection('availability')),
    readRecord(profileRef.collection('private').doc('garage')),
  ]);
  const fields = {
    ...getMissingProgressFields(profile),
    ...getLocationFields(profile, garagePoint),
    ...getGarageFields(profile, motorcycles),
    namePrefixes: getNamePrefixes(profile.displayName),
    availabilitySlots: toFlagMap(
      availability.map(({ weekday, slot }) => getAvailabilityKey(weekday, slot)),
    ),
  };
  return [{ snapshot, fields }];
}

/** Recomputes a profile's search fields and primary motorcycle, and adds missing progress fields. */
export function syncProfile({ db }, profileId) {
  return reconcileDocuments(() => readProfileTargets(db.doc(`profiles/${profileId}`)));
}
