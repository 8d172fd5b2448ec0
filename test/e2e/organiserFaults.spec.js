import { addRider, db, expect, relaunchApp, SEVILLA, test } from '../support/browser/index.js';
import { fillRideForm, getButton, readRides } from '../support/browser/rideForm.js';

const CREATE_RIDE_URL = '**/createRide';
const RIDE = {
  title: 'Desayuno en Carmona',
  start: SEVILLA,
  stops: [{ lat: 37.4713, lng: -5.6461 }],
};

let organiser;

async function publishPendingRide(page) {
  await getButton(page, 'Publish ride').click();
  await expect(page.getByText('Not published yet')).toBeVisible();
}

async function expectOnePublishedRide(page) {
  await expect(page.getByText('Ride published')).toBeVisible();
  await expect(page.getByText(/wasn't published/)).toHaveCount(0);
  expect(await readRides()).toMatchObject([{ title: RIDE.title, participantCount: 1 }]);
}

function exhaustDailyQuota() {
  const creationTimes = Array(20).fill(new Date());
  return db.doc(`profiles/${organiser.id}/private/rideQuota`).set({ creationTimes });
}

test.beforeEach(async ({ page, openApp }) => {
  organiser = await addRider();
  await openApp(organiser);
  await fillRideForm(page, RIDE);
});

test('publishes a ride created offline on reconnect', async ({ page, context }) => {
  await context.setOffline(true);
  await publishPendingRide(page);
  await context.setOffline(false);

  await expectOnePublishedRide(page);
});

test('publishes a queued ride after the app is killed', async ({ page, context }) => {
  await context.setOffline(true);
  await publishPendingRide(page);
  await relaunchApp(page);
  await expect(page.getByText(RIDE.title).first()).toBeVisible();
  await context.setOffline(false);

  await expectOnePublishedRide(page);
});

test('publishes one ride when the response is lost and the app is killed', async ({ page }) => {
  await page.route(CREATE_RIDE_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await publishPendingRide(page);
  await expect.poll(readRides).toHaveLength(1);
  await relaunchApp(page);
  await page.unroute(CREATE_RIDE_URL);

  await expectOnePublishedRide(page);
});

test('publishes the ride once Functions is reachable again', async ({ page }) => {
  await page.route(CREATE_RIDE_URL, (route) => route.abort(), { times: 2 });
  await publishPendingRide(page);

  await expectOnePublishedRide(page);
});

test('returns to the form, with the reason, when the server refuses', async ({ page }) => {
  await exhaustDailyQuota();
  await getButton(page, 'Publish ride').click();

  await expect(page.getByRole('status')).toContainText('You can create 20 rides a day');
  await expect(page.getByLabel('Title')).toHaveValue(RIDE.title);
});

test('reopens a ride refused on reconnect from its toast, over another form', async ({
  page,
  context,
}) => {
  await exhaustDailyQuota();
  await context.setOffline(true);
  await publishPendingRide(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Create').click();
  await context.setOffline(false);

  await getButton(page.getByRole('status'), 'Reopen').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(RIDE.title);
});

test('publishes a refused ride from Rides after a restart', async ({ page }) => {
  await exhaustDailyQuota();
  await getButton(page, 'Publish ride').click();
  await expect(page.getByText("This ride wasn't published")).toBeVisible();
  await db.doc(`profiles/${organiser.id}/private/rideQuota`).delete();
  await relaunchApp(page);

  await getButton(page, 'Reopen').click();
  await getButton(page, 'Publish ride').click();

  await expectOnePublishedRide(page);
});
