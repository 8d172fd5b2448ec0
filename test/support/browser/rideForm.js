import { FUNCTIONS_REGION } from '@rafaga/domain';
import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulatorSettings.js';
import { readRecords } from '../../../functions/src/common/readRecords.js';
import { ports } from '../../../scripts/common/environment.js';
import { db } from './backend.js';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function readRides() {
  return readRecords(db.collection('rides').orderBy('createdAt'));
}

/** Returns the emulator's address of what Hosting serves as `/ride/<rideId>`. */
export function getRidePageUrl(rideId) {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/ridePage/ride/${rideId}`;
}

/** Puts the pin of the open point picker on `point`. */
export async function movePin(page, point) {
  await getButton(page, 'Use this point').waitFor();
  await page.evaluate((target) => window.rafagaFakes.maps.getTopmost().pressPoint(target), point);
}

/** Adds a point to the form's route through `buttonName`, which opens the point picker. */
export async function addRoutePoint(page, buttonName, point) {
  await getButton(page, buttonName).click();
  await movePin(page, point);
  await getButton(page, 'Use this point').click();
}

/** Opens the ride form from Rides and fills in what a ride requires. */
export async function fillRideForm(page, { title, start, stops }) {
  await getButton(page, 'Create').click();
  await page.getByLabel('Title').fill(title);
  await addRoutePoint(page, 'Choose start point', start);
  for (const stop of stops) await addRoutePoint(page, 'Add stop', stop);
  await page.getByRole('group', { name: 'Tags' }).getByRole('checkbox', { name: 'Curves' }).click();
}

/** Sets the form's `Date` (as `2027-03-21`) or `Time` (as `09:00`). */
export async function pickDateOrTime(page, fieldLabel, value) {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}:`) }).click();
  const picker = page.getByRole('dialog', { name: 'Date and time picker' });
  await picker.getByLabel('Value').fill(value);
  await getButton(picker, 'OK').click();
}

export async function chooseRideMenuItem(page, itemName) {
  await getButton(page, 'More options').click();
  await getButton(page, itemName).click();
}
