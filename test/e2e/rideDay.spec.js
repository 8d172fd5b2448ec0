import { formatCheckInCode, HOUR_MS } from '@rafaga/domain';
import { readRecord } from '../../functions/src/common/readRecords.js';
import { finishRides } from '../../functions/src/ride-day/finishRides.js';
import {
  callFake,
  db,
  dependencies,
  expect,
  expectAccessible,
  QR_SECRET,
  relaunchApp,
  test,
} from '../support/browser/index.js';
import {
  addDueRide,
  addStartedRide,
  decodeRenderedCode,
  getLocationAt,
  getVisibleText,
  readProfile,
  scanCode,
} from '../support/browser/rideDay.js';
import { getButton } from '../support/browser/rideForm.js';

const POSITION_TIMEOUT_MS = 10_000;
const UNRESPONSIVE_LOCATION = { permission: 'granted', isUnresponsive: true };

const openMe = (page) => page.getByRole('tab', { name: 'Me' }).click();

test('acceptance 07: starting 1 km from the start point is refused with the distance', async ({
  page,
  openApp,
}) => {
  const { organiser, ride, path } = await addDueRide();
  await openApp(organiser, { path, location: getLocationAt(1) });

  await getButton(page, 'Start ride').click();

  await expect(page.getByRole('alertdialog')).toContainText("You're 1 km from the start point");
  expect(await readRecord(db.doc(`rides/${ride.id}`))).toMatchObject({ status: 'scheduled' });
});

test("acceptance 08: with location denied, scanning the organiser's QR code checks in and adds the km to history", async ({
  page,
  openApp,
  openAppOnNewDevice,
}) => {
  const { organiser, rider, path } = await addStartedRide();
  const organiserPage = await openAppOnNewDevice(organiser, { path });
  await getButton(organiserPage, 'Show QR').click();
  const code = await decodeRenderedCode(organiserPage);

  await openApp(rider, { location: { permission: 'denied' } });
  await getButton(page, 'Check in').click();
  await expectAccessible(page);
  await scanCode(page, code);

  await expect(page.getByText("You're checked in: +130 points")).toBeVisible();
  await expect(organiserPage.getByText(/2 of 2 checked in/)).toBeVisible();
  await getButton(page, 'Done').click();
  await openMe(page);
  await getButton(page, 'See all history').click();
  await expect(page.getByRole('button', { name: /^Curvas a Ronda.*120 km/ })).toBeVisible();
});

test('acceptance 09: checking in to a 5 km ride takes 90 points to 105 and level 2', async ({
  page,
  openApp,
}) => {
  const { rider } = await addStartedRide({ km: 5 }, { points: 90, level: 1 });
  await openApp(rider, { location: getLocationAt(0.1) });

  await getButton(page, 'Check in').click();

  await expect(page.getByRole('heading', { name: 'Rodaje' })).toBeVisible();
  await expect(page.getByText('105 points')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Continue').click();
  await openMe(page);
  await page.getByRole('button', { name: /Rodaje.*105/ }).click();
  await expect(page.getByRole('heading', { name: 'How to earn points' })).toBeVisible();
  expect(await readProfile(rider)).toMatchObject({ points: 105, level: 2 });
});

for (const screenName of ['Rides', 'Ride detail']) {
  test(`the banner arrives on ${screenName} when the organiser starts on another device`, async ({
    page,
    openApp,
    openAppOnNewDevice,
  }) => {
    const { organiser, rider, path } = await addDueRide();
    await openApp(rider, { path: screenName === 'Rides' ? '/' : path });
    await expect(getVisibleText(page, 'Curvas a Ronda').first()).toBeVisible();
    const organiserPage = await openAppOnNewDevice(organiser, { path, location: getLocationAt(0) });

    await getButton(organiserPage, 'Start ride').click();

    await expect(getVisibleText(page, /You haven't checked in yet/)).toBeVisible();
    await expect(getButton(page, 'Check in')).toBeVisible();
  });
}

test('the QR code is dark on white in the dark theme', async ({ page, openApp }) => {
  const { organiser, ride, path } = await addStartedRide();
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(organiser, { path });

  await getButton(page, 'Show QR').click();

  expect(await decodeRenderedCode(page)).toBe(formatCheckInCode(ride.id, QR_SECRET));
});

test('the QR code opens offline after a restart, without having been opened before', async ({
  page,
  context,
  openApp,
}) => {
  const { organiser, ride, path } = await addDueRide();
  await openApp(organiser);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(QR_SECRET);
  await context.setOffline(true);
  await relaunchApp(page, path);

  await getButton(page, 'Show QR').click();

  expect(await decodeRenderedCode(page)).toBe(formatCheckInCode(ride.id, QR_SECRET));
});

test('when the position never arrives, check-in offers the scanner after 10 s', async ({
  page,
  openApp,
}) => {
  const { rider, path } = await addStartedRide();
  await page.clock.install();
  await openApp(rider, { path, location: UNRESPONSIVE_LOCATION });
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Finding your position')).toBeVisible();

  await page.clock.fastForward(POSITION_TIMEOUT_MS);

  await expect(page.getByText(/Your position is taking too long/)).toBeVisible();
  await expect(page.getByTestId('qr-scanner')).toBeVisible();
});

test('when the position never arrives, Start offers a retry after 10 s', async ({
  page,
  openApp,
}) => {
  const { organiser, path } = await addDueRide();
  await page.clock.install();
  await openApp(organiser, { path, location: UNRESPONSIVE_LOCATION });
  await getButton(page, 'Start ride').click();
  await expect(getButton(page, 'Start ride')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(POSITION_TIMEOUT_MS);
  await callFake(page, 'location.configure', { ...getLocationAt(0), isUnresponsive: false });
  await getButton(page, 'Try again').click();

  await expect(page.getByText(/^Ride started/)).toBeVisible();
});

test('allowing location in Settings completes a check-in that had no method', async ({
  page,
  openApp,
}) => {
  const { rider, path } = await addStartedRide();
  await openApp(rider, {
    path,
    location: { permission: 'denied' },
    camera: { permission: 'denied' },
  });
  await getButton(page, 'Check in').click();
  await getButton(page, 'Open Settings').click();

  await callFake(page, 'location.configure', getLocationAt(0));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText("You're checked in: +130 points")).toBeVisible();
});

test("finishing the ride adds the organiser's 25 points on Me", async ({ page, openApp }) => {
  const { organiser, rider, ride } = await addStartedRide();
  await db.doc(`rides/${ride.id}/participations/${rider.id}`).update({ checkedInAt: new Date() });
  await openApp(organiser);
  await openMe(page);
  await expect(page.getByRole('button', { name: /Rodaje.*230/ })).toBeVisible();

  await finishRides({ ...dependencies, getNow: () => Date.now() + 12 * HOUR_MS });

  await expect(page.getByRole('button', { name: /Rodaje.*255/ })).toBeVisible();
});
