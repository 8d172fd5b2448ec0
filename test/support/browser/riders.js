import { FUNCTIONS_REGION } from '@rafaga/domain';
import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulatorSettings.js';
import { ports } from '../../../scripts/common/environment.js';

export const FIRESTORE_REQUESTS = '**/google.firestore.v1.Firestore/**';

/** Makes the rules deny each later query, by directing it to a collection that they do not name. */
export function denyQueries(page) {
  return page.route(FIRESTORE_REQUESTS, (route) => {
    const field = encodeURIComponent('"collectionId":"');
    const postData = route.request().postData()?.replaceAll(field, `${field}unknown-`);
    return route.continue({ postData });
  });
}

/** Returns the emulator's address of what Hosting serves as `/legal/<documentId>`. */
export function getLegalPageUrl(documentId) {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/legalPage/legal/${documentId}`;
}

/** Returns the list row of a rider. Its accessible name is `<name>, Level <n>, <details>`. */
export function getRiderRow(page, displayName) {
  return page.getByRole('button', { name: `${displayName}, Level` });
}

export function openRidersTab(page) {
  return page.getByRole('tab', { name: 'Riders' }).click();
}

export function searchRiders(page, text) {
  return page.getByRole('textbox', { name: 'Search by name' }).fill(text);
}

export async function openRiderProfile(page, displayName) {
  await openRidersTab(page);
  await searchRiders(page, displayName);
  await getRiderRow(page, displayName).click();
}

export async function selectMenuItem(page, name) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function openSettingsRow(page, name) {
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export function goBack(page) {
  return page.getByRole('button', { name: 'Back' }).last().click();
}
