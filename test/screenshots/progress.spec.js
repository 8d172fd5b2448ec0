import { DAY_MS } from '@rafaga/domain';
import { checkIn } from '../../functions/src/ride-day/checkIn.js';
import {
  addParticipation,
  addRide,
  addRider,
  captureScreen,
  captureVariants,
  db,
  dependencies,
  expect,
  SEVILLA,
  test,
} from '../support/browser/index.js';
import { openMe } from '../support/browser/garage.js';
import { getLocationAt } from '../support/browser/rideDay.js';
import { getButton } from '../support/browser/rideForm.js';
import { denyQueries, FIRESTORE_REQUESTS } from '../support/browser/riders.js';

/** Oldest first, a week apart. A stop is its offset from the start in degrees. */
const PAST_RIDES = [
  {
    title: 'Sierra de Aracena',
    km: 186,
    stopOffsets: [
      [0.2, -0.1],
      [0.5, -0.55],
      [0.3, -0.6],
    ],
  },
  {
    title: 'Desayuno en Carmona',
    km: 72,
    stopOffsets: [
      [0.08, 0.35],
      [-0.1, 0.25],
    ],
  },
  {
    title: 'Pueblos blancos de Cádiz y puerto de las Palomas',
    km: 248,
    stopOffsets: [
      [-0.45, 0.45],
      [-0.63, 0.6],
      [-0.64, 0.18],
    ],
  },
  {
    title: 'Curvas a Cazalla',
    km: 168,
    stopOffsets: [
      [0.2, 0.16],
      [0.54, 0.22],
      [0.48, 0.37],
    ],
  },
  {
    title: 'Minas de Riotinto',
    km: 154,
    stopOffsets: [
      [0.14, -0.28],
      [0.3, -0.6],
      [0, -0.57],
    ],
  },
];

async function addRiderWithHistory() {
  const [organiser, rider] = await Promise.all([addRider(), addRider()]);
  for (const [index, { stopOffsets, ...fields }] of PAST_RIDES.entries()) {
    const startsAt = Date.now() - (PAST_RIDES.length - index) * 7 * DAY_MS;
    const stops = stopOffsets.map(([lat, lng]) => ({
      lat: SEVILLA.lat + lat,
      lng: SEVILLA.lng + lng,
    }));
    const ride = await addRide(organiser, { ...fields, stops, startsAt, status: 'started' });
    await addParticipation(ride, rider);
    const input = { rideId: ride.id, position: getLocationAt(0).position };
    await checkIn({ ...dependencies, getNow: () => startsAt }, { profileId: rider.id }, input);
    await db.doc(`rides/${ride.id}`).update({ status: 'finished' });
  }
  return rider;
}

test('levels', async ({ page, openApp }) => {
  await openApp(await addRiderWithHistory());
  await openMe(page);
  await captureScreen(page, 'ride-day/level-card');
  await page.getByRole('button', { name: /points to/ }).click();
  await captureVariants(page, 'ride-day/levels');
  await page.getByText('Travesía').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/levels-list');
});

test('history', async ({ page, openApp }) => {
  await openApp(await addRiderWithHistory());
  await openMe(page);
  await page.getByRole('button', { name: /^Curvas a Cazalla/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ride-day/history-section');
  await getButton(page, 'See all history').click();
  await expect(page.getByText('Sierra de Aracena')).toBeVisible();
  await captureVariants(page, 'ride-day/history');
});

test('empty history', async ({ page, openApp }) => {
  await openApp(await addRider());
  await openMe(page);
  await page.getByRole('button', { name: /^No rides yet/ }).click();
  await expect(getButton(page, 'Find a ride')).toBeVisible();
  await captureVariants(page, 'ride-day/history-empty');
});

test('history that fails to load', async ({ page, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await denyQueries(page);
  await openMe(page);
  await getButton(page, 'See all history').click();
  await expect(page.getByRole('heading', { name: "This didn't load" })).toBeVisible();
  await captureScreen(page, 'ride-day/history-error');
});

test('history while loading and offline', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await page.route(FIRESTORE_REQUESTS, () => {});
  await openMe(page);
  await getButton(page, 'See all history').click();
  await captureScreen(page, 'ride-day/history-loading');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not saved on this phone yet' })).toBeVisible();
  await captureScreen(page, 'ride-day/history-offline');
});
