import {
  addRide,
  addRider,
  addSampleData,
  captureScreen,
  captureVariants,
  expect,
  test,
} from '../support/browser/index.js';

const FIRESTORE_REQUESTS = '**/google.firestore.v1.Firestore/**';

const getJoinButtons = (page) => page.getByRole('button', { name: /^Join:/ });

test('list, origin sheet, map and offline', async ({ page, context, openApp }) => {
  await openApp(await addSampleData());
  await expect(page.getByText('Your next ride')).toBeVisible();
  await expect(getJoinButtons(page).first()).toBeVisible();
  await captureVariants(page, 'rides/list');

  await page.getByRole('button', { name: /^From my garage/ }).click();
  await expect(page.getByRole('slider', { name: 'Radius' })).toBeInViewport();
  await captureVariants(page, 'rides/origin');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByRole('button', { name: 'Centre the map' })).toBeVisible();
  await captureVariants(page, 'rides/map');
  await page.getByRole('button', { name: 'Show list' }).click();

  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await getJoinButtons(page).first().click();
  await expect(page.getByRole('button', { name: /^Pending:/ })).toBeVisible();
  await captureScreen(page, 'rides/join-queued');

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('radio', { name: 'Next 2 weeks' }).click();
  await expect(page.getByText(/last saved list/)).toBeVisible();
  await captureScreen(page, 'rides/last-search');
});

test('empty, with the garage and location unavailable', async ({ page, context, openApp }) => {
  await addSampleData();
  const rider = await addRider({ homeLocality: 'Cazorla', homeLocalityId: '23028' });
  await openApp(rider, { location: { permission: 'denied' } });
  await expect(page.getByText(/The nearest one this week/)).toBeVisible();
  await captureVariants(page, 'rides/empty');

  await page.getByRole('button', { name: /^From a locality/ }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeInViewport();
  await captureScreen(page, 'rides/origin-denied');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Show map' }).click();
  await expect(page.getByRole('button', { name: 'Widen radius' })).toBeVisible();
  await captureScreen(page, 'rides/map-empty');
  await page.getByRole('button', { name: 'Show list' }).click();

  await context.setOffline(true);
  await expect(page.getByText('Searching needs a connection')).toBeVisible();
  await captureScreen(page, 'rides/offline-empty');
});

test('loading', async ({ page, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await page.route(FIRESTORE_REQUESTS, () => {});
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'rides/loading');
});

test('error', async ({ page, consoleErrors, openApp }) => {
  consoleErrors.allow(/server-error/);
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  // The emulator refuses a query whose `IN` filter has no operator.
  await page.route(FIRESTORE_REQUESTS, (route) => {
    const postData = route
      .request()
      .postData()
      ?.replaceAll('%22IN%22', '%22OPERATOR_UNSPECIFIED%22');
    return route.continue({ postData });
  });
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'rides/error');
});

test('coincident pins', async ({ page, openApp }) => {
  const organiser = await addRider();
  for (const title of ['Sierra de Aracena', 'Cazalla y Constantina', 'Pueblos blancos']) {
    await addRide(organiser, { title });
  }
  await openApp(await addRider());
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: '3 rides' }).click();
  await expect(page.getByRole('button', { name: /^Pueblos blancos/ }).last()).toBeInViewport();
  await captureScreen(page, 'rides/map-coincident');
});

test('ride day', async ({ page, openApp }) => {
  await openApp(await addSampleData({ hasRideDay: true }));
  await expect(page.getByText('The ride has started')).toBeVisible();
  await expect(page.getByTestId(/^ride-card-/).first()).toBeVisible();
  await captureScreen(page, 'rides/list-live');
});
