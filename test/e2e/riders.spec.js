import { HOUR_MS } from '@rafaga/domain';
import { finishRides } from '../../functions/src/ride-day/finishRides.js';
import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  db,
  dependencies,
  expect,
  expectAccessible,
  getPointNorthOf,
  relaunchApp,
  SEVILLA,
  test,
  waitUntilStored,
} from '../support/browser/index.js';
import { fillRideForm, getButton, readRides } from '../support/browser/rideForm.js';
import {
  getRiderRow,
  goBack,
  openRiderProfile,
  openRidersTab,
  searchRiders,
} from '../support/browser/riders.js';

const BILBAO = { lat: 43.263, lng: -2.935 };
const CARMONA = { lat: 37.4713, lng: -5.6461 };

const getRiderRows = (page) => page.getByRole('button', { name: /, Level \d+, / });

function addAvailability(rider, weekday, slot) {
  const availability = { profileId: rider.id, weekday, slot };
  return db.doc(`profiles/${rider.id}/availability/${weekday}_${slot}`).set(availability);
}

async function addSharedFinishedRide(organiser, participant) {
  const startedAt = Date.now() - 13 * HOUR_MS;
  const ride = await addRide(organiser, { status: 'started', startsAt: startedAt, startedAt });
  await addParticipation(ride, participant);
  await finishRides({ ...dependencies, getNow: Date.now });
}

test('acceptance 05: a non-discoverable rider is not found by their exact name', async ({
  page,
  openApp,
}) => {
  await addRider({ displayName: 'Nuria Campos', discoverable: false });
  await addRider({ displayName: 'Nuria Prieto' });
  await openApp(await addRider());
  await openRidersTab(page);
  await expect(getRiderRows(page)).toHaveText([/Nuria Prieto/]);

  await searchRiders(page, 'Nuria Campos');

  await expect(page.getByText('No riders found')).toBeVisible();
  await expect(getRiderRows(page)).toHaveCount(0);
});

test('acceptance 11: a rider from a shared finished ride comes first, under "Ridden with"', async ({
  page,
  openApp,
}) => {
  const lucia = await addRider();
  await addRider({ displayName: 'Alba Serrano' });
  const paco = await addRider({
    displayName: 'Paco Ruiz',
    garagePoint: getPointNorthOf(SEVILLA, 80),
  });
  await addSharedFinishedRide(paco, lucia);

  await openApp(lucia);
  await openRidersTab(page);

  const headings = page.getByRole('heading', { name: /Ridden with|Garage nearby/ });
  await expect(headings.or(getRiderRows(page))).toHaveText([
    'Ridden with',
    /Paco Ruiz.*1 ride together/,
    'Garage nearby',
    /Alba Serrano.*Under 5 km/,
  ]);
});

test('turning discoverable off removes a known rider from the next search', async ({
  page,
  openApp,
  openAppOnNewDevice,
}) => {
  const lucia = await addRider();
  const paco = await addRider({ displayName: 'Paco Ruiz' });
  await addSharedFinishedRide(paco, lucia);
  await openApp(lucia);
  await openRidersTab(page);
  await expect(getRiderRow(page, 'Paco Ruiz')).toContainText('1 ride together');

  const pacoPage = await openAppOnNewDevice(paco);
  await pacoPage.getByRole('tab', { name: 'Me' }).click();
  await pacoPage.getByRole('switch').click();
  await expect
    .poll(async () => (await db.doc(`profiles/${paco.id}`).get()).get('discoverable'))
    .toBe(false);
  await searchRiders(page, 'paco');

  await expect(page.getByText('No riders found')).toBeVisible();
});

test('a name is found anywhere in Spain, whatever its case, accents and word order', async ({
  page,
  openApp,
}) => {
  await addRider({ displayName: 'José Ángel Muñoz', garagePoint: BILBAO });
  await openApp(await addRider());
  await openRidersTab(page);

  for (const text of ['jose', 'ANGEL', 'munoz jose']) {
    await searchRiders(page, '');
    await expect(page.getByText('No riders nearby yet')).toBeVisible();
    await searchRiders(page, text);
    await expect(getRiderRow(page, 'José Ángel Muñoz')).toBeVisible();
  }
});

test('motorcycle type, distance and availability combine', async ({ page, openApp }) => {
  for (const [displayName, type, distanceKm, slot] of [
    ['Marta Gil', 'trail', 40, 'morning'],
    ['Dani Luque', 'sport', 40, 'morning'],
    ['Elena Cano', 'trail', 90, 'morning'],
    ['Hugo Díaz', 'trail', 40, 'evening'],
  ]) {
    const rider = await addRider({
      displayName,
      garagePoint: getPointNorthOf(SEVILLA, distanceKm),
    });
    await addMotorcycle(rider, { type });
    await addAvailability(rider, 5, slot);
  }
  const saturdayRiders = db.collection('profiles').where('availabilitySlots.5_morning', '==', true);
  await expect.poll(async () => (await saturdayRiders.get()).size).toBe(3);
  await openApp(await addRider());
  await openRidersTab(page);

  await getButton(page, 'Motorcycle type').click();
  await page.getByRole('radio', { name: 'Trail' }).click();
  await getButton(page, 'Distance').click();
  await page.getByRole('radio', { name: '50 km' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Availability').click();
  await page.getByRole('checkbox', { name: 'Saturday, Morning' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getRiderRows(page)).toHaveText([/Marta Gil/]);
});

test('the rider list is shown after a relaunch offline', async ({ page, context, openApp }) => {
  await addRider({ displayName: 'Alba Serrano' });
  await openApp(await addRider());
  await openRidersTab(page);
  await waitUntilStored(page, 'Alba Serrano');

  await context.setOffline(true);
  await relaunchApp(page);
  await openRidersTab(page);

  await expect(getRiderRow(page, 'Alba Serrano')).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a name search is answered after a relaunch offline', async ({ page, context, openApp }) => {
  await addRider({ displayName: 'Iñaki Soto', garagePoint: BILBAO });
  await openApp(await addRider());
  await openRidersTab(page);
  await searchRiders(page, 'soto');
  await waitUntilStored(page, 'Iñaki Soto');

  await context.setOffline(true);
  await relaunchApp(page);
  await openRidersTab(page);
  await searchRiders(page, 'soto');

  await expect(getRiderRow(page, 'Iñaki Soto')).toBeVisible();
});

test('a followed rider is listed under Following', async ({ page, openApp }) => {
  await addMotorcycle(await addRider({ displayName: 'Paco Ruiz' }));
  await openApp(await addRider());
  await openRiderProfile(page, 'Paco Ruiz');
  await getButton(page, 'Follow').click();
  await expect(getButton(page, 'Following')).toBeVisible();
  await expectAccessible(page);

  await goBack(page);
  await page.getByRole('tab', { name: 'Me' }).click();
  await getButton(page, 'Following, 1').click();

  await expect(getRiderRow(page, 'Paco Ruiz')).toBeVisible();
});

test('a follower can be named as the guide of a new ride', async ({ page, openApp }) => {
  const lucia = await addRider();
  const marta = await addRider({ displayName: 'Marta Gil' });
  await db
    .doc(`follows/${marta.id}_${lucia.id}`)
    .set({ followerId: marta.id, followeeId: lucia.id, createdAt: new Date() });
  await openApp(lucia);
  await fillRideForm(page, { title: 'Desayuno en Carmona', start: SEVILLA, stops: [CARMONA] });

  await page.getByRole('button', { name: /^Guide/ }).click();
  await getRiderRow(page, 'Marta Gil').click();
  await getButton(page, 'Publish ride').click();

  await expect.poll(readRides).toMatchObject([{ guideId: marta.id, guideName: 'Marta Gil' }]);
});

test('a co-participant opens the garage of a non-discoverable rider', async ({ page, openApp }) => {
  const lucia = await addRider();
  const nuria = await addRider({ displayName: 'Nuria Campos', discoverable: false });
  await addMotorcycle(nuria);
  const ride = await addRide(await addRider({ displayName: 'Paco Ruiz' }));
  await addParticipation(ride, nuria);
  await addParticipation(ride, lucia);
  await openApp(lucia, { path: `/ride/${ride.id}` });

  await page.getByRole('button', { name: /^Nuria Campos/ }).click();

  await expect(page.getByRole('heading', { name: 'Nuria Campos' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Yamaha MT-07, Naked/ })).toBeVisible();
});

test('a non-discoverable organiser’s profile is private to a non-participant', async ({
  page,
  openApp,
}) => {
  const ride = await addRide(await addRider({ displayName: 'Nuria Campos', discoverable: false }));
  await openApp(await addRider(), { path: `/ride/${ride.id}` });

  await getButton(page, 'Organiser: Nuria Campos').click();

  await expect(page.getByText('This profile is private')).toBeVisible();
});
