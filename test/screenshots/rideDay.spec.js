import { formatCheckInCode } from '@rafaga/domain';
import {
  addMotorcycle,
  addParticipation,
  addRider,
  addSampleData,
  callFake,
  captureScreen,
  captureVariants,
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

test('new level', async ({ page, openApp }) => {
  const { rider, path } = await addStartedRide({ km: 168 }, { points: 0, level: 1 });
  await openApp(rider, { path, location: getLocationAt(0) });
  await getButton(page, 'Check in').click();
  await expect(getButton(page, 'Back to the ride')).toBeVisible();
  await waitUntilToastsClose(page);
  await captureVariants(page, 'ride-day/level-up');
});

test('levels and history', async ({ page, openApp }) => {
  await openApp(await addSampleData());
  await page.getByRole('tab', { name: 'Me' }).click();
  await captureScreen(page, 'ride-day/level-card');
  await page.getByRole('button', { name: /points to/ }).click();
  await captureVariants(page, 'ride-day/levels');
  await page.getByText('Travesía').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/levels-list');
  await getButton(page, 'Back').click();

  await getButton(page, 'See all history').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/history-section');
  await getButton(page, 'See all history').click();
  await expect(page.getByText('km ridden')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureVariants(page, 'ride-day/history');
});

test('empty history', async ({ page, openApp }) => {
  await openApp(await addRider());
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByText('No rides yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/history-empty');
});

test('history while loading and offline', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await page.getByRole('tab', { name: 'Me' }).click();
  await page
    .getByRole('heading', { name: 'History' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'ride-day/history-loading');

  await context.setOffline(true);
  await expect(page.getByText('Not saved on this phone yet').last()).toBeVisible();
  await captureScreen(page, 'ride-day/history-offline');
});
