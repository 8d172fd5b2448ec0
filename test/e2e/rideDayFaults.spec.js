import { DAY_MS, MINUTE_MS } from '@rafaga/domain';
import { readRecord } from '../../functions/src/common/readRecords.js';
import {
  addRide,
  callFake,
  db,
  expect,
  relaunchApp,
  test,
  waitUntilStored,
} from '../support/browser/index.js';
import {
  addDueRide,
  addStartedRide,
  getLocationAt,
  getVisibleText,
  readProfile,
  startRideOnServer,
} from '../support/browser/rideDay.js';
import { getButton } from '../support/browser/rideForm.js';

const AT_START = getLocationAt(0);

async function checkInOffline(page) {
  await page.context().setOffline(true);
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Saved, not sent yet')).toBeVisible();
}

async function expectOneAward(page, rider) {
  await expect(page.getByText("You're checked in: +130 points")).toBeVisible();
  await expect(page.getByText(/didn't count/)).toHaveCount(0);
  expect(await readProfile(rider)).toMatchObject({ points: rider.points + 130, totalKm: 120 });
}

/** Lets calls of `functionName` commit, but loses their responses. Returns the route's remover. */
async function loseResponses(page, functionName) {
  const url = `**/${functionName}`;
  await page.route(url, async (route) => {
    await route.fetch();
    await route.abort();
  });
  return () => page.unroute(url);
}

/** Kills the app by loading an empty page, runs `whileClosed`, and launches the app again. */
async function restartApp(page, whileClosed) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  await whileClosed();
  await page.goto('/');
}

test('an offline check-in is sent with the position of the tap, not that of the reconnection', async ({
  page,
  context,
  openApp,
}) => {
  const { rider, path } = await addStartedRide();
  await openApp(rider, { path, location: AT_START });
  await expect(getButton(page, 'Check in')).toBeVisible();
  await checkInOffline(page);

  await callFake(page, 'location.configure', getLocationAt(40));
  await context.setOffline(false);

  await expectOneAward(page, rider);
});

test('a check-in made offline before the start counts if the ride has started on arrival', async ({
  page,
  context,
  openApp,
}) => {
  const { rider, ride, path } = await addDueRide({ startsAt: Date.now() + 20 * MINUTE_MS });
  await openApp(rider, { path, location: AT_START });
  await expect(getButton(page, 'Leave')).toBeVisible();
  await checkInOffline(page);

  await startRideOnServer(ride);
  await context.setOffline(false);

  await expectOneAward(page, rider);
});

test('a refusal outlasts its toast and a restart, and its retry counts', async ({
  page,
  context,
  openApp,
}) => {
  const { rider, ride, path } = await addDueRide();
  await openApp(rider, { path, location: AT_START });
  await expect(getButton(page, 'Leave')).toBeVisible();
  await checkInOffline(page);
  await context.setOffline(false);
  await waitUntilStored(page, 'ride-not-started');

  await restartApp(page, () => startRideOnServer(ride));
  await expect(getVisibleText(page, "Your check-in didn't count")).toBeVisible();
  await getButton(page, 'Retry check-in').click();

  await expectOneAward(page, rider);
});

test('a queued check-in survives the app being killed offline', async ({
  page,
  context,
  openApp,
}) => {
  const { rider, path } = await addStartedRide();
  await openApp(rider, { path, location: AT_START });
  await expect(getButton(page, 'Check in')).toBeVisible();
  await waitUntilStored(page, 'Curvas a Ronda');
  await checkInOffline(page);

  await relaunchApp(page);
  await expect(page.getByText('Check-in not sent yet')).toBeVisible();
  await context.setOffline(false);

  await expectOneAward(page, rider);
});

test('a check-in is sent again when the app is killed before the request leaves', async ({
  page,
  openApp,
}) => {
  const { rider, path } = await addStartedRide();
  await page.route('**/checkIn', () => {});
  await openApp(rider, { path, location: AT_START });
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Checking you in')).toBeVisible();

  await restartApp(page, () => page.unrouteAll({ behavior: 'ignoreErrors' }));

  await expectOneAward(page, rider);
});

test('a check-in counts once Functions is reachable again', async ({ page, openApp }) => {
  const { rider, path } = await addStartedRide();
  await page.route('**/checkIn', (route) => route.abort(), { times: 2 });
  await openApp(rider, { path, location: AT_START });

  await getButton(page, 'Check in').click();

  await expectOneAward(page, rider);
});

test('lost responses of a queued create and a check-in give one ride and one award', async ({
  page,
  context,
  openApp,
}) => {
  const { rider } = await addStartedRide({}, { points: 0, level: 1 });
  const weeklyRide = await addRide(rider, { title: 'Weekly loop', km: 60 });
  const countWeeklyRides = async () =>
    (await db.collection('rides').where('title', '==', 'Weekly loop').get()).size;
  await openApp(rider, { path: `/ride/${weeklyRide.id}`, location: AT_START });
  await getButton(page, 'More options').click();
  await getButton(page, 'Repeat ride').click();
  await expect(getButton(page, 'Publish ride')).toBeVisible();
  await waitUntilStored(page, 'Curvas a Ronda');
  await context.setOffline(true);
  await getButton(page, 'Publish ride').click();
  await expect(getVisibleText(page, 'Not published yet')).toBeVisible();
  await relaunchApp(page);
  await checkInOffline(page);

  const restoreCreate = await loseResponses(page, 'createRide');
  const restoreCheckIn = await loseResponses(page, 'checkIn');
  await context.setOffline(false);
  await expect.poll(countWeeklyRides).toBe(2);
  await restartApp(page, restoreCreate);
  await expect.poll(async () => (await readProfile(rider)).points).toBe(130);
  await restartApp(page, restoreCheckIn);

  await expectOneAward(page, rider);
  expect(await countWeeklyRides()).toBe(2);
});

for (const offsetDays of [-3, 3]) {
  test(`a device clock that is ${offsetDays} days off checks in at the server's time`, async ({
    page,
    openApp,
  }) => {
    const { rider, ride, path } = await addStartedRide();
    await page.clock.setSystemTime(Date.now() + offsetDays * DAY_MS);
    await openApp(rider, { path, location: AT_START });
    const tapTime = Date.now();

    await getButton(page, 'Check in').click();

    await expectOneAward(page, rider);
    const { checkedInAt } = await readRecord(db.doc(`rides/${ride.id}/participations/${rider.id}`));
    expect(checkedInAt).toBeGreaterThanOrEqual(tapTime);
    expect(checkedInAt).toBeLessThanOrEqual(Date.now());
  });
}

test('a device clock set forward does not open the start window', async ({ page, openApp }) => {
  const { organiser, ride, path } = await addDueRide({ startsAt: Date.now() + DAY_MS });
  await page.clock.setSystemTime(ride.startsAt);
  await openApp(organiser, { path, location: AT_START });

  await getButton(page, 'Start ride').click();

  await expect(page.getByText(/It's too early/)).toBeVisible();
});
