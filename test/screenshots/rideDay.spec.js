import { formatCheckInCode } from '@rafaga/domain';
import {
  addMotorcycle,
  addParticipation,
  addRider,
  callFake,
  captureScreen,
  captureVariants,
  db,
  expect,
  test,
} from '../support/browser/index.js';
import {
  addDueRide,
  addStartedRide,
  getLocationAt,
  getVisibleText,
  scanCode,
  startRideOnServer,
} from '../support/browser/rideDay.js';
import { FIRESTORE_REQUESTS } from '../support/browser/riders.js';
import { getButton } from '../support/browser/rideForm.js';

const DENIED = { permission: 'denied' };

const GROUP = [
  [
    { displayName: 'Dani Luque', points: 120, level: 2 },
    { type: 'trail', make: 'KTM', model: '890 Adventure', color: 'orange' },
  ],
  [
    { displayName: 'María del Pilar Fernández de Villavicenc', points: 950, level: 4 },
    { type: 'scooter', make: 'Vespa', model: 'GTS', color: 'yellow' },
  ],
  [{ displayName: 'Marta Gil', points: 3700, level: 7 }, {}, { checkedInAt: Date.now() }],
];

async function addGroup(ride) {
  for (const [riderFields, motorcycleFields, participationFields] of GROUP) {
    const rider = await addRider(riderFields);
    await addMotorcycle(rider, motorcycleFields);
    await addParticipation(ride, rider, participationFields);
  }
}

const waitUntilToastsClose = (page) => expect(page.getByRole('status')).toHaveCount(0);

test('starting and the QR code', async ({ page, context, openApp }) => {
  const { organiser, ride, path } = await addDueRide();
  await addGroup(ride);
  await openApp(organiser, { path, location: getLocationAt(1.2) });
  await expect(getButton(page, 'Start ride')).toBeVisible();
  await captureVariants(page, 'ride-day/start');

  await getButton(page, 'Start ride').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'ride-day/start-too-far');
  await getButton(page, 'Close').click();

  await getButton(page, 'Show QR').click();
  await expect(page.getByText('Scan to check in')).toBeVisible();
  await captureScreen(page, 'ride-day/code-not-started');

  await startRideOnServer(ride);
  await expect(page.getByText(/2 of 5 checked in/)).toBeVisible();
  await captureVariants(page, 'ride-day/code');

  await context.setOffline(true);
  await expect(page.getByText(/may be out of date/)).toBeVisible();
  await page.getByText('Checked in · 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/code-offline');
});

test('the QR code while loading and after a failure', async ({ page, consoleErrors, openApp }) => {
  consoleErrors.allow(/qrSecret/);
  const { organiser, ride, path } = await addStartedRide();
  await db.doc(`rides/${ride.id}/private/checkIn`).delete();
  await openApp(organiser, { path });
  await getButton(page, 'Show QR').click();
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'ride-day/code-error');

  await page.route(FIRESTORE_REQUESTS, () => {});
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'ride-day/code-loading');
});

test('capturing a position or a code', async ({ page, openApp }) => {
  const { rider } = await addStartedRide();
  await openApp(rider, { location: { permission: 'granted', isUnresponsive: true } });
  await expect(getButton(page, 'Check in')).toBeVisible();
  await captureVariants(page, 'ride-day/banner');

  await getButton(page, 'Check in').click();
  await expect(page.getByText('Finding your position')).toBeVisible();
  await captureScreen(page, 'ride-day/check-in-locating');

  await getButton(page, 'Scan the QR code instead').click();
  await callFake(page, 'location.configure', {
    ...getLocationAt(1.2, 3000),
    isUnresponsive: false,
  });
  await getButton(page, 'Use my location').click();
  await expect(page.getByText(/too imprecise/)).toBeVisible();
  await captureVariants(page, 'ride-day/check-in-scanner');
});

test('denied permissions', async ({ openAppOnNewDevice }) => {
  const { rider, path } = await addStartedRide();
  const scenarios = [
    { name: 'location-denied', location: DENIED, text: 'Scan the QR code' },
    {
      name: 'camera-denied',
      location: getLocationAt(0.45),
      camera: DENIED,
      text: 'Check in with your location',
    },
    {
      name: 'both-denied',
      location: DENIED,
      camera: DENIED,
      text: 'Check-in needs your location or camera',
    },
  ];
  for (const { name, text, ...fakeOptions } of scenarios) {
    const page = await openAppOnNewDevice(rider, { path, ...fakeOptions });
    await getButton(page, 'Check in').click();
    await expect(page.getByRole('heading', { name: text })).toBeVisible();
    await captureVariants(page, `ride-day/check-in-${name}`);
    await page.close();
  }
});

test('queued, refused and counted', async ({ page, context, openApp }) => {
  const { rider, ride, path } = await addStartedRide();
  await openApp(rider, { path, location: DENIED });
  await getButton(page, 'Check in').click();
  await context.setOffline(true);
  await scanCode(page, formatCheckInCode(ride.id, 'wrong'));
  await expect(page.getByText('Saved, not sent yet')).toBeVisible();
  await captureScreen(page, 'ride-day/check-in-saved');
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Check-in not sent yet')).toBeVisible();
  await captureScreen(page, 'ride-day/banner-pending');

  await context.setOffline(false);
  await expect(getButton(page, 'Retry check-in')).toBeVisible();
  await captureScreen(page, 'ride-day/banner-refused');
  await waitUntilToastsClose(page);

  await getButton(page, 'Retry check-in').click();
  await scanCode(page, formatCheckInCode(ride.id, 'wrong'));
  await expect(page.getByRole('heading', { name: "Your check-in didn't count" })).toBeVisible();
  await waitUntilToastsClose(page);
  await captureScreen(page, 'ride-day/check-in-refused');

  await callFake(page, 'location.configure', getLocationAt(0));
  await getButton(page, 'Retry check-in').click();
  await expect(page.getByText("You're checked in: +130 points")).toBeVisible();
  await waitUntilToastsClose(page);
  await captureVariants(page, 'ride-day/check-in-done');
});

test('queued behind a join', async ({ page, context, openApp }) => {
  const { path } = await addDueRide();
  await openApp(await addRider(), { path, location: getLocationAt(0) });
  await expect(getButton(page, /^Join/)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, /^Join/).click();
  await getButton(page, 'Check in').click();
  await expect(page.getByText('Saved, not sent yet')).toBeVisible();
  await waitUntilToastsClose(page);
  await captureVariants(page, 'ride-day/check-in-join-pending');
});

test('new level', async ({ page, openApp }) => {
  const { rider, path } = await addStartedRide({ km: 168 }, { points: 8000, level: 9 });
  await openApp(rider, { path, location: getLocationAt(0) });
  await getButton(page, 'Check in').click();
  await expect(getButton(page, 'Back to the ride')).toBeVisible();
  await waitUntilToastsClose(page);
  await captureVariants(page, 'ride-day/level-up');
});
