import {
  addRider,
  addSampleData,
  captureScreen,
  captureVariants,
  db,
  expect,
  test,
} from '../support/browser/index.js';
import {
  denyQueries,
  FIRESTORE_REQUESTS,
  getRiderRow,
  goBack,
  openRiderProfile,
  openRidersTab,
  searchRiders,
} from '../support/browser/riders.js';

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport({ ratio: 1 });
  await captureVariants(page, name);
}

async function readDisplayName(profileId) {
  return (await db.doc(`profiles/${profileId}`).get()).get('displayName');
}

test('rider list and filters', async ({ page, context, openApp }) => {
  await openApp(await addSampleData());
  await openRidersTab(page);
  await expect(page.getByRole('heading', { name: 'Ridden with' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Garage nearby' })).toBeVisible();
  await captureVariants(page, 'riders/list');

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'riders/list-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Motorcycle type' }).click();
  await captureSheet(page, 'riders/filter-type');
  await page.getByRole('radio', { name: 'Trail' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Distance' }).click();
  await page.getByRole('radio', { name: '100 km' }).click();
  await captureSheet(page, 'riders/filter-distance');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Availability' }).click();
  await captureSheet(page, 'riders/filter-availability');
  await page.getByRole('checkbox', { name: 'Sunday, Morning' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureVariants(page, 'riders/results');

  await searchRiders(page, 'zzz');
  await expect(page.getByText('No riders found')).toBeVisible();
  await captureVariants(page, 'riders/no-match');
});

test('rider list of a newcomer', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await openRidersTab(page);
  await expect(page.getByText('No riders nearby yet')).toBeVisible();
  await captureVariants(page, 'riders/empty');

  await page.route(FIRESTORE_REQUESTS, () => {});
  await searchRiders(page, 'paco');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'riders/loading');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not saved on this phone yet' })).toBeVisible();
  await captureScreen(page, 'riders/offline-empty');
});

test('rider list that fails to load', async ({ page, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await denyQueries(page);
  await openRidersTab(page);
  await expect(page.getByRole('heading', { name: "This didn't load" })).toBeVisible();
  await captureScreen(page, 'riders/error');
});

test('rider profile', async ({ page, openApp }) => {
  await openApp(await addSampleData());

  for (const [profileId, name] of [
    ['paco', 'profile'],
    ['pilar', 'profile-long-name'],
    ['hugo', 'profile-empty'],
  ]) {
    await openRiderProfile(page, await readDisplayName(profileId));
    await expect(page.getByRole('button', { name: /^Follow(ing)?$/ })).toBeInViewport({ ratio: 1 });
    await captureVariants(page, `riders/${name}`);
    await goBack(page);
  }

  const displayName = await readDisplayName('marta');
  await searchRiders(page, displayName);
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.route(FIRESTORE_REQUESTS, () => {});
  await getRiderRow(page, displayName).click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'riders/profile-loading');
});

test('follows and the guide picker', async ({ page, openApp }) => {
  await openApp(await addSampleData());
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: /^Followers/ }).click();
  await expect(page.getByText("aren't listed")).toBeVisible();
  await captureVariants(page, 'riders/followers');
  await goBack(page);

  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: 'Create' }).first().click();
  await page.getByRole('button', { name: /^Guide/ }).click();
  await expect(page.getByRole('heading', { name: 'Ridden with' })).toBeInViewport();
  await captureVariants(page, 'riders/guide-picker');
});

test('follows and the guide picker of a newcomer', async ({ page, openApp }) => {
  await openApp(await addRider());
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: /^Following/ }).click();
  await expect(page.getByText("You don't follow anyone yet")).toBeVisible();
  await captureScreen(page, 'riders/following-empty');
  await goBack(page);

  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: 'Create' }).first().click();
  await page.getByRole('button', { name: /^Guide/ }).click();
  await expect(page.getByText('Nobody to choose yet')).toBeInViewport();
  await captureScreen(page, 'riders/guide-picker-empty');
});
