import { randomUUID } from 'node:crypto';
import { getApproximatePoint, getLocalityById, INITIAL_PROGRESS } from '@rafaga/domain';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { syncProfile } from '../../../functions/src/profiles/syncProfile.js';
import {
  addMotorcycle,
  addRider,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';

const MALAGA_ID = '29067';
const dependencies = createDependencies();

/** Writes only what onboarding writes. */
async function addNewProfile(fields) {
  const profileRef = db.doc(`profiles/${randomUUID()}`);
  await profileRef.set({
    displayName: 'Ío Gil',
    homeLocalityId: MALAGA_ID,
    discoverable: true,
    primaryMotorcycleId: null,
    ...fields,
  });
  return profileRef;
}

async function syncAndRead(profileId) {
  await syncProfile(dependencies, profileId);
  return readRecord(db.doc(`profiles/${profileId}`));
}

test('gives a new profile its initial progress', async () => {
  const { id } = await addNewProfile();

  expect(await syncAndRead(id)).toMatchObject(INITIAL_PROGRESS);
});

test('keeps points that were awarded before the creation trigger ran', async () => {
  const { id } = await addNewProfile({ points: 130, level: 2 });

  expect(await syncAndRead(id)).toMatchObject({ points: 130, level: 2, totalKm: 0 });
});

test('replaces the prefixes of a previous name', async () => {
  const { id } = await addNewProfile({ namePrefixes: { ana: true } });

  const { namePrefixes } = await syncAndRead(id);

  expect(namePrefixes).toEqual({ i: true, io: true, g: true, gi: true, gil: true });
});

test('locates a rider without a garage point by the home locality', async () => {
  const { id } = await addNewProfile();
  const { lat, lng } = getApproximatePoint(getLocalityById(MALAGA_ID));

  expect(await syncAndRead(id)).toMatchObject({ garageLat: lat, garageLng: lng });
});

test('locates a rider by the cell of the garage point', async () => {
  const profileRef = await addNewProfile();
  const garagePoint = { lat: 36.7423, lng: -5.1671 };
  await profileRef.collection('private').doc('garage').set(garagePoint);
  const { lat, lng } = getApproximatePoint(garagePoint);

  expect(await syncAndRead(profileRef.id)).toMatchObject({ garageLat: lat, garageLng: lng });
});

test('leaves a profile with an unknown locality out of nearby search', async () => {
  const { id } = await addNewProfile({ homeLocalityId: 'unknown' });

  expect(await syncAndRead(id)).toMatchObject({ garageLat: null, geohash5: null });
});

test('lists only the current availability slots', async () => {
  const profileRef = await addNewProfile({ availabilitySlots: { '0_evening': true } });
  await profileRef.collection('availability').doc('5_morning').set({ weekday: 5, slot: 'morning' });

  const { availabilitySlots } = await syncAndRead(profileRef.id);

  expect(availabilitySlots).toEqual({ '5_morning': true });
});

test('makes the first motorcycle primary', async () => {
  const profileRef = await addNewProfile();
  const copy = { type: 'trail', make: 'Honda', model: 'NX500', cc: 471, color: 'red' };
  await profileRef
    .collection('motorcycles')
    .doc('nx')
    .set({ ...copy, createdAt: new Date(NOW) });

  expect(await syncAndRead(profileRef.id)).toMatchObject({
    primaryMotorcycleId: 'nx',
    primaryMotorcycle: { id: 'nx', ...copy },
    motorcycleTypes: { trail: true },
  });
});

test('promotes the oldest motorcycle when the primary one is deleted', async () => {
  const rider = await addRider();
  await addMotorcycle(rider, { id: 'deleted' });
  await addMotorcycle(rider, { id: 'newer', createdAt: NOW + 2 });
  await addMotorcycle(rider, { id: 'older', createdAt: NOW + 1 });
  await db.doc(`profiles/${rider.id}/motorcycles/deleted`).delete();

  expect((await syncAndRead(rider.id)).primaryMotorcycleId).toBe('older');
});

test('clears the garage fields when the last motorcycle is deleted', async () => {
  const rider = await addRider();
  const motorcycle = await addMotorcycle(rider);
  await db.doc(`profiles/${rider.id}/motorcycles/${motorcycle.id}`).delete();

  const { primaryMotorcycleId, primaryMotorcycle, motorcycleTypes } = await syncAndRead(rider.id);

  expect([primaryMotorcycleId, primaryMotorcycle, motorcycleTypes]).toEqual([null, null, {}]);
});

test('does not recreate a deleted profile', async () => {
  expect(await syncAndRead('deleted-rider')).toBeNull();
});

test('21 concurrent triggers leave every availability slot listed', async () => {
  const profileRef = await addNewProfile();
  const slots = ['morning', 'afternoon', 'evening'].flatMap((slot) =>
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, slot })),
  );

  await Promise.all(
    slots.map(async (fields) => {
      await profileRef.collection('availability').add(fields);
      await syncProfile(dependencies, profileRef.id);
    }),
  );

  const { availabilitySlots } = await readRecord(profileRef);
  expect(Object.keys(availabilitySlots)).toHaveLength(21);
});
