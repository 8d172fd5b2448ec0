import { DAY_MS } from '@rafaga/domain';
import {
  addRide,
  addRider,
  db,
  expect,
  expectAccessible,
  getPointNorthOf,
  relaunchApp,
  SEVILLA,
  test,
} from '../support/browser/index.js';

const MALAGA = { lat: 36.7213, lng: -4.4214 };

const getCard = (page, ride) => page.getByTestId(`ride-card-${ride.id}`);
const openOriginSheet = (page) => page.getByRole('button', { name: /^From / }).click();

async function addRideAt(distanceKm, fields) {
  return addRide(await addRider(), { start: getPointNorthOf(SEVILLA, distanceKm), ...fields });
}

test('acceptance 03: a ride 20 km away disappears when the radius is set to 10 km', async ({
  page,
  openApp,
}) => {
  const ride = await addRideAt(20);
  await openApp(await addRider({ garagePoint: SEVILLA }));
  await expect(getCard(page, ride)).toContainText('20 km away');
  await expectAccessible(page);

  await openOriginSheet(page);
  await page.getByRole('radio', { name: '10 km' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('No rides nearby')).toBeVisible();
  await expect(getCard(page, ride)).toBeHidden();
});

test('dragging the slider to its end sets a radius of 300 km', async ({ page, openApp }) => {
  const ride = await addRideAt(250);
  await openApp(await addRider());
  await openOriginSheet(page);

  const slider = page.getByRole('slider', { name: 'Radius' });
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width - 1, (await slider.boundingBox()).y + 20, {
    steps: 5,
  });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getCard(page, ride)).toBeVisible();
});

test('lists rides nearest first', async ({ page, openApp }) => {
  await addRideAt(30, { title: 'Far ride' });
  await addRideAt(4, { title: 'Near ride', startsAt: Date.now() + 5 * DAY_MS });
  await openApp(await addRider());

  await expect(page.getByTestId(/^ride-card-/)).toHaveText([/Near ride/, /Far ride/]);
});

test('Widen radius reaches the nearest ride', async ({ page, openApp }) => {
  const ride = await addRideAt(69, { startLocality: 'Guadalcanal' });
  await openApp(await addRider({ garagePoint: SEVILLA }));
  await expect(page.getByText('leaves from Guadalcanal, 69 km away')).toBeVisible();

  await page.getByRole('button', { name: 'Widen radius' }).click();

  await expect(getCard(page, ride)).toBeVisible();
});

test('the window and tags filter the list and survive a relaunch', async ({ page, openApp }) => {
  const curvesRide = await addRideAt(5, { tags: ['curves'] });
  const laterTrailRide = await addRideAt(8, {
    tags: ['trail'],
    startsAt: Date.now() + 11 * DAY_MS,
  });
  await openApp(await addRider());
  await expect(getCard(page, curvesRide)).toBeVisible();
  await expect(getCard(page, laterTrailRide)).toBeHidden();

  await page.getByRole('radio', { name: 'Next 2 weeks' }).click();
  await page.getByRole('checkbox', { name: 'Trail' }).click();
  await relaunchApp(page);

  await expect(getCard(page, laterTrailRide)).toBeVisible();
  await expect(getCard(page, curvesRide)).toBeHidden();
});

test('measures from the current location', async ({ page, openApp }) => {
  const ride = await addRide(await addRider(), { start: getPointNorthOf(MALAGA, 12) });
  await openApp(await addRider(), { location: { position: MALAGA } });

  await openOriginSheet(page);
  await page.getByRole('radio', { name: 'Current location' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getCard(page, ride)).toContainText('12 km away');
});

test('measures from a searched locality', async ({ page, openApp }) => {
  const ride = await addRide(await addRider(), { start: MALAGA });
  await openApp(await addRider());

  await openOriginSheet(page);
  await page.getByRole('radio', { name: /^Locality search/ }).click();
  await page.getByRole('textbox').fill('velez malaga');
  await page.getByRole('button', { name: /^Vélez-Málaga/ }).click();

  await expect(getCard(page, ride)).toBeVisible();
});

test('hides the rides of an organiser who blocked me', async ({ page, openApp }) => {
  const rider = await addRider();
  const visibleRide = await addRideAt(5);
  const hiddenRide = await addRideAt(6);
  const block = {
    blockerId: hiddenRide.organiserId,
    blockedId: rider.id,
    blockedName: rider.displayName,
    createdAt: new Date(),
  };
  await db.doc(`blocks/${block.blockerId}_${block.blockedId}`).set(block);

  await openApp(rider);

  await expect(getCard(page, visibleRide)).toBeVisible();
  await expect(getCard(page, hiddenRide)).toBeHidden();
});

test('a cluster of rides from one start point opens a list of them', async ({ page, openApp }) => {
  for (const title of ['Aracena', 'Cazalla', 'Grazalema']) await addRideAt(10, { title });
  await openApp(await addRider());

  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: '3 rides' }).click();

  const sheet = page.getByRole('dialog', { name: '3 rides leave from here' });
  await expect(sheet.getByRole('button', { name: /^(Aracena|Cazalla|Grazalema)/ })).toHaveCount(3);
});

test('a cluster of separate rides zooms in to their pins', async ({ page, openApp }) => {
  await addRideAt(10, { title: 'Aracena' });
  const fartherRide = await addRideAt(14, { title: 'Cazalla' });
  await openApp(await addRider());

  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('button', { name: '2 rides' }).click();
  await page
    .getByTestId('map')
    .getByRole('button', { name: /^Cazalla/ })
    .click();

  await expect(getCard(page, fartherRide)).toBeVisible();
});
