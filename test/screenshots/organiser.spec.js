import {
  addParticipation,
  addRide,
  addRider,
  captureScreen,
  captureVariants,
  db,
  expect,
  relaunchApp,
  test,
} from '../support/browser/index.js';
import {
  addRoutePoint,
  chooseRideMenuItem,
  fillRideForm,
  getButton,
  getRidePageUrl,
  movePin,
  pickDateOrTime,
} from '../support/browser/rideForm.js';

const MALAGA_HOME = { homeLocality: 'Málaga', homeLocalityId: '29067' };
const TITLE = 'Curvas a Ronda por El Burgo';
const START = { lat: 36.668, lng: -4.503, label: 'Gasolinera de Churriana' };
const STOPS = [
  { lat: 36.659, lng: -4.757, label: 'Coín' },
  { lat: 36.79, lng: -4.947, label: 'El Burgo · breakfast' },
  { lat: 36.742, lng: -5.166, label: 'Ronda' },
];
const RIDE_FIELDS = {
  title: TITLE,
  start: START,
  stops: STOPS,
  startLocality: 'Málaga',
  km: 168,
  minutes: 200,
};
const LONGEST_TEXT = 'Venta de los Montes de Málaga, junto a la Fuente de la Reina';

test('creating a ride', async ({ page, openApp }) => {
  await openApp(await addRider(MALAGA_HOME));
  await getButton(page, 'Create').click();
  await expect(getButton(page, 'Publish ride')).toBeVisible();
  await captureScreen(page, 'organiser/form-empty');
  await getButton(page, 'Publish ride').click();
  await expect(page.getByText('Give the ride a title.')).toBeVisible();
  await captureScreen(page, 'organiser/form-errors');
  await getButton(page, 'Close').click();

  await fillRideForm(page, { title: TITLE, start: START, stops: STOPS });
  await page.getByLabel('Title').scrollIntoViewIfNeeded();
  await captureVariants(page, 'organiser/form');
  await page.getByLabel('Notes (optional)').scrollIntoViewIfNeeded();
  await captureVariants(page, 'organiser/form-end');

  await getButton(page, 'Stop 2: El Burgo').click();
  await expect(getButton(page, 'Remove stop')).toBeInViewport();
  await captureScreen(page, 'organiser/stop-menu');
  await getButton(page, 'Rename').click();
  await expect(getButton(page, 'Remove stop')).toBeHidden();
  await captureScreen(page, 'organiser/stop-rename');
});

test('picking a point', async ({ page, openApp }) => {
  await openApp(await addRider(MALAGA_HOME), {
    location: { permission: 'denied', permissionAnswer: 'denied' },
  });
  await getButton(page, 'Create').click();
  await addRoutePoint(page, 'Choose start point', START);
  await addRoutePoint(page, 'Add stop', STOPS[0]);
  await getButton(page, 'Add stop').click();
  await movePin(page, STOPS[1]);
  await captureVariants(page, 'organiser/picker');
  await getButton(page, 'Use this point').click();

  await page.getByRole('button', { name: /^Start point:/ }).click();
  await getButton(page, 'Change on the map').click();
  await movePin(page, { lat: 38.72, lng: -9.14 });
  await captureScreen(page, 'organiser/picker-outside-spain');
  await movePin(page, { lat: START.lat + 0.004, lng: START.lng });
  await getButton(page, 'Use this point').click();
  await captureScreen(page, 'organiser/picker-replace');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Go to my position').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'organiser/picker-denied');
});

test('picking the garage', async ({ page, openApp }) => {
  await openApp(await addRider(MALAGA_HOME));
  await page.getByRole('button', { name: /^From a locality/ }).click();
  await getButton(page, 'Set my garage').click();
  await page.getByRole('button', { name: /Pick it on the map/ }).click();
  await expect(getButton(page, 'Use this point')).toBeVisible();
  await captureVariants(page, 'organiser/picker-garage');
});

test('a ride created offline', async ({ page, context, openApp }) => {
  await openApp(await addRider(MALAGA_HOME));
  await fillRideForm(page, { title: TITLE, start: START, stops: STOPS });
  await context.setOffline(true);
  await getButton(page, 'Publish ride').click();
  await expect(page.getByText('Not published yet')).toBeVisible();
  await expect(page.getByText(/^Saved\./)).toBeHidden();
  await captureScreen(page, 'organiser/pending-detail');

  await getButton(page, 'Back').click();
  await expect(getButton(page, `Pending: ${TITLE}`)).toBeVisible();
  await captureScreen(page, 'organiser/pending-list');
});

test('the form while its stops load', async ({ page, openApp }) => {
  const organiser = await addRider(MALAGA_HOME);
  // The stops of a cancelled ride are not prefetched.
  const cancellation = { status: 'cancelled', cancelledAt: Date.now(), cancelReason: 'organiser' };
  await addRide(organiser, { ...RIDE_FIELDS, ...cancellation });
  await openApp(organiser);
  await expect(page.getByText(TITLE)).toBeVisible();
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await page.getByText(TITLE).click();
  await chooseRideMenuItem(page, 'Repeat ride');
  await expect(page.getByRole('heading', { name: 'Repeat ride' })).toBeVisible();
  await captureScreen(page, 'organiser/form-loading');
});

test('editing and cancelling a ride', async ({ page, context, openApp }) => {
  const organiser = await addRider({
    ...MALAGA_HOME,
    garagePoint: { lat: START.lat, lng: START.lng },
  });
  const stops = STOPS.map((stop) => ({ ...stop, label: LONGEST_TEXT }));
  const ride = await addRide(organiser, { ...RIDE_FIELDS, title: LONGEST_TEXT, stops });
  await addParticipation(ride, await addRider({ displayName: 'Dani Luque' }));
  await openApp(organiser, { path: `/ride/${ride.id}` });

  await chooseRideMenuItem(page, 'Cancel ride');
  await expect(getButton(page, 'Keep ride')).toBeVisible();
  await captureScreen(page, 'organiser/cancel');
  await getButton(page, 'Keep ride').click();

  await chooseRideMenuItem(page, 'Edit ride');
  await pickDateOrTime(page, 'Time', '10:30');
  await captureScreen(page, 'organiser/edit-longest');
  await context.setOffline(true);
  await getButton(page, 'Save changes').click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'organiser/edit-offline');
});

test('a refused ride', async ({ page, openApp }) => {
  const organiser = await addRider(MALAGA_HOME);
  await db
    .doc(`profiles/${organiser.id}/private/rideQuota`)
    .set({ creationTimes: Array(20).fill(new Date()) });
  await openApp(organiser);
  await fillRideForm(page, { title: TITLE, start: START, stops: STOPS.slice(0, 1) });
  await getButton(page, 'Publish ride').click();
  await expect(page.getByText("This ride wasn't published")).toBeVisible();
  await captureScreen(page, 'organiser/refused-form');

  await relaunchApp(page);
  await expect(getButton(page, 'Reopen')).toBeVisible();
  await captureScreen(page, 'organiser/refused-notice');
});

test('the ride link page', async ({ page }) => {
  const organiser = await addRider();
  const rideIds = {
    'link-page': (await addRide(organiser, RIDE_FIELDS)).id,
    'link-page-cancelled': (await addRide(organiser, { ...RIDE_FIELDS, status: 'cancelled' })).id,
    'link-page-unknown': 'unknown',
  };
  for (const [name, rideId] of Object.entries(rideIds)) {
    await page.goto(getRidePageUrl(rideId));
    await expect(page.getByRole('link', { name: 'Open in Ráfaga' })).toBeVisible();
    await captureScreen(page, `organiser/${name}`);
  }
});

test.describe('on a small Spanish phone in the dark theme', () => {
  test.use({ locale: 'es-ES', colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('the ride link page with the longest title', async ({ page }) => {
    const ride = await addRide(await addRider(), { ...RIDE_FIELDS, title: LONGEST_TEXT });
    await page.goto(getRidePageUrl(ride.id));
    await expect(page.getByRole('link', { name: 'Abrir en Ráfaga' })).toBeVisible();
    await captureScreen(page, 'organiser/link-page.320');
  });
});
