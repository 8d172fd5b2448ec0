import { leaveRide } from '../../functions/src/participation/leaveRide.js';
import { addGarage, AFRICA_TWIN, openMe, pressButton } from '../support/browser/garage.js';
import {
  addParticipation,
  addRide,
  addRider,
  addSampleData,
  captureScreen,
  captureVariants,
  dependencies,
  expect,
  test,
} from '../support/browser/index.js';
import { denyQueries, FIRESTORE_REQUESTS } from '../support/browser/riders.js';

const FULL_LENGTH_VIEWPORT = { width: 390, height: 2100 };

async function openScreen(page, buttonName, heading = buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('button', { name: /^(Back|Close)$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
}

test('Me with full data, and its screens', async ({ page, openApp }) => {
  await openApp(await addSampleData());
  await openMe(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureVariants(page, 'me/me');

  await openScreen(page, 'Edit availability', 'Availability');
  await captureVariants(page, 'me/availability');
  await pressButton(page, 'Close');

  await openScreen(page, 'Edit profile');
  await captureVariants(page, 'me/edit-profile');
  await pressButton(page, 'Close');

  await openScreen(page, 'See all: Rides I organise', 'Rides I organise');
  await captureVariants(page, 'me/organised-rides');
  await pressButton(page, 'Back');

  await openScreen(page, 'See all: Upcoming rides', 'Upcoming rides');
  await captureScreen(page, 'me/joined-rides');
  await pressButton(page, 'Back');

  await page.setViewportSize(FULL_LENGTH_VIEWPORT);
  await captureScreen(page, 'me/me-full-length');
});

test('Me of a new rider', async ({ page, openApp }) => {
  await page.setViewportSize(FULL_LENGTH_VIEWPORT);
  await openApp(await addRider());
  await openMe(page);
  await expect(page.getByText('Your garage is waiting')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, 'me/me-empty');
});

test('Me with one motorcycle and the longest name', async ({ page, openApp }) => {
  const rider = await addRider({
    displayName: 'María de los Ángeles Fernández de Córdob',
    homeLocality: 'Villanueva del Río y Minas',
  });
  await addGarage(rider, [AFRICA_TWIN]);
  await openApp(rider);
  await openMe(page);
  await expect(page.getByText('Honda Africa Twin')).toBeVisible();
  await captureVariants(page, 'me/me-longest');
});

test('Me while loading, and offline with nothing stored', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await page.route(FIRESTORE_REQUESTS, () => {});
  await openMe(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, 'me/me-loading');

  await context.setOffline(true);
  await expect(
    page.getByText('Not saved on this phone yet').filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, 'me/me-offline');
});

test('Me with sections that fail to load', async ({ page, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await denyQueries(page);
  await openMe(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText("This didn't load").first()).toBeVisible();
  await captureScreen(page, 'me/me-error');
});

test('Upcoming rides after leaving the last one', async ({ page, openApp }) => {
  const [rider, organiser] = await Promise.all([addRider(), addRider()]);
  const ride = await addRide(organiser);
  await addParticipation(ride, rider);
  await openApp(rider);
  await openMe(page);
  await openScreen(page, 'See all: Upcoming rides', 'Upcoming rides');

  await leaveRide(dependencies, { profileId: rider.id }, { rideId: ride.id });
  await expect(page.getByRole('button', { name: 'Find a ride' })).toBeVisible();
  await captureScreen(page, 'me/joined-rides-empty');
});

test('Settings', async ({ page, openApp }) => {
  await openApp(await addRider());
  await openMe(page);
  await openScreen(page, 'Settings');
  await captureVariants(page, 'me/settings');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'me/settings-sign-out');
});
