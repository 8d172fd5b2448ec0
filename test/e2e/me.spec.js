import { DAY_MS, getApproximatePoint, getLocalityById } from '@rafaga/domain';
import { runWithoutTriggers } from '../../scripts/common/localBackend.js';
import { countDocumentReads, recordDocumentReads } from '../support/browser/documentReads.js';
import { openMe, pressButton } from '../support/browser/garage.js';
import {
  addRide,
  addRider,
  db,
  expect,
  expectAccessible,
  relaunchApp,
  test,
} from '../support/browser/index.js';
import { buildRide } from '../support/records.js';

async function readProfile(rider) {
  return (await db.doc(`profiles/${rider.id}`).get()).data();
}

/** Adds finished rides that `rider` organised and checked in to: `Past ride 1` is the latest. */
function addPastRides(rider, rideCount) {
  const batch = db.batch();
  for (let number = 1; number <= rideCount; number += 1) {
    const startsAt = new Date(Date.now() - (number + 2) * DAY_MS);
    const { id, ...ride } = buildRide({
      id: `${rider.id}-${number}`,
      organiserId: rider.id,
      title: `Past ride ${number}`,
      status: 'finished',
      startsAt,
    });
    const owner = { profileId: rider.id, rideId: id };
    batch.set(db.doc(`rides/${id}`), ride);
    batch.set(db.doc(`rides/${id}/participations/${rider.id}`), {
      ...owner,
      rideStartsAt: startsAt,
    });
    batch.set(db.doc(`pointsEvents/${id}_${rider.id}_km`), {
      ...owner,
      kind: 'km',
      amount: ride.km,
      at: startsAt,
    });
  }
  return runWithoutTriggers(() => batch.commit());
}

test('Me reads no more documents for 500 past rides than for 50', async ({
  openAppOnNewDevice,
}) => {
  async function countReadsToOpenMe(rideCount) {
    const rider = await addRider();
    await addPastRides(rider, rideCount);
    const page = await openAppOnNewDevice(rider);
    await expect(page.getByRole('tab', { name: 'Me' })).toBeVisible();
    await recordDocumentReads(page);
    await relaunchApp(page);
    await openMe(page);
    await expect(page.getByRole('button', { name: /Past ride 3,/ })).toHaveCount(2);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    const readCount = await countDocumentReads(page);
    await page.close();
    return readCount;
  }

  const readCountFor50 = await countReadsToOpenMe(50);
  const readCountFor500 = await countReadsToOpenMe(500);

  expect(readCountFor50).toBeGreaterThan(0);
  expect(readCountFor500).toBeLessThanOrEqual(readCountFor50);
});

test('the rides that I organise load page by page', async ({ page, openApp }) => {
  const rider = await addRider();
  await addPastRides(rider, 25);
  await openApp(rider);
  await openMe(page);
  await pressButton(page, 'See all: Rides I organise');
  await page.getByRole('button', { name: /^Past ride 5,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: /^Past ride 25,/ }).count()).toBe(1);
  }).toPass();
});

test('saved availability shows on Me and reaches the search fields', async ({ page, openApp }) => {
  const rider = await addRider();
  await openApp(rider);
  await openMe(page);
  await pressButton(page, 'Edit availability');
  await page.getByRole('checkbox', { name: 'Saturday, Morning' }).click();
  await page.getByRole('checkbox', { name: 'Sunday, Morning' }).click();
  await expectAccessible(page);

  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Morning: Saturday, Sunday' })).toBeVisible();
  await expect
    .poll(async () => (await readProfile(rider)).availabilitySlots)
    .toEqual({ '5_morning': true, '6_morning': true });
});

test('a new name shows on Me and on the rides that I organise', async ({ page, openApp }) => {
  const rider = await addRider();
  const ride = await addRide(rider);
  await openApp(rider);
  await openMe(page);
  await page.getByRole('button', { name: /^Edit profile/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('  Lucía   Moreno ');

  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Lucía Moreno' })).toBeVisible();
  await expect
    .poll(async () => (await db.doc(`rides/${ride.id}`).get()).get('organiserName'))
    .toBe('Lucía Moreno');
});

test('removing the garage point locates me by my home locality', async ({ page, openApp }) => {
  const rider = await addRider({ garagePoint: { lat: 36.7423, lng: -5.1671 } });
  await openApp(rider);
  await openMe(page);
  await page.getByRole('button', { name: /^Garage location, Near Ronda/ }).click();
  await pressButton(page, 'Remove garage location');

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Garage location, Set it/ })).toBeVisible();
  await expect
    .poll(async () => (await readProfile(rider)).garageLat)
    .toBe(getApproximatePoint(getLocalityById(rider.homeLocalityId)).lat);
});

test('turning discoverable off hides me on my rides', async ({ page, openApp }) => {
  const rider = await addRider();
  const ride = await addRide(rider);
  const participationRef = db.doc(`rides/${ride.id}/participations/${rider.id}`);
  await openApp(rider);
  await openMe(page);

  await page.getByRole('switch', { name: 'Discoverable' }).click();

  await expect.poll(async () => (await participationRef.get()).get('discoverable')).toBe(false);
});

test('the chosen language applies at once and to e-mails', async ({ page, openApp }) => {
  const rider = await addRider();
  await openApp(rider);
  await openMe(page);
  await pressButton(page, 'Settings');

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect.poll(async () => (await readProfile(rider)).language).toBe('es');
});
