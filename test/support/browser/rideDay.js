import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { startRide } from '../../../functions/src/ride-day/startRide.js';
import { getPointNorthOf, SEVILLA } from '../records.js';
import { addParticipation, addRide, addRider, db, dependencies } from './backend.js';
import { callFake } from './preview.js';

/** Returns the `location` option of a device that is `distanceKm` from the start point. */
export function getLocationAt(distanceKm, accuracy = 10) {
  return { permission: 'granted', position: { ...getPointNorthOf(SEVILLA, distanceKm), accuracy } };
}

/**
 * Adds a 120 km ride that is due now, with its organiser and one joined rider. By default neither
 * reaches a new level by checking in.
 */
export async function addDueRide(rideFields, riderFields) {
  const progress = { points: 100, level: 2 };
  const organiser = await addRider({ displayName: 'Paco Ruiz', ...progress });
  const rider = await addRider({ displayName: 'Lucía Romero', ...progress, ...riderFields });
  const ride = await addRide(organiser, {
    title: 'Curvas a Ronda',
    startsAt: Date.now(),
    km: 120,
    ...rideFields,
  });
  await addParticipation(ride, rider);
  return { organiser, rider, ride, path: `/ride/${ride.id}` };
}

export function startRideOnServer(ride) {
  const input = { rideId: ride.id, position: getLocationAt(0).position };
  return startRide(dependencies, { profileId: ride.organiserId }, input);
}

export async function addStartedRide(rideFields, riderFields) {
  const group = await addDueRide(rideFields, riderFields);
  await startRideOnServer(group.ride);
  return group;
}

export function readProfile({ id }) {
  return readRecord(db.doc(`profiles/${id}`));
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

/** Decodes the QR code from the pixels of the page, as another phone's camera would. */
export async function decodeRenderedCode(page) {
  await expect(page.getByRole('img', { name: 'Check-in QR code' })).toBeInViewport({ ratio: 1 });
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

export async function scanCode(page, code) {
  await expect(page.getByTestId('qr-scanner')).toBeVisible();
  await callFake(page, 'scanner.emitScan', code);
}
