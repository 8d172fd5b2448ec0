import { getRepeatStartTime, toWallClock } from '@rafaga/domain';
import {
  addParticipation,
  addRide,
  addRider,
  expect,
  expectAccessible,
  readFake,
  SEVILLA,
  test,
} from '../support/browser/index.js';
import {
  addRoutePoint,
  chooseRideMenuItem,
  fillRideForm,
  getButton,
  movePin,
  pickDateOrTime,
  readRides,
} from '../support/browser/rideForm.js';

const CARMONA = { lat: 37.4713, lng: -5.6461 };
const SANTA_CRUZ = { lat: 28.4636, lng: -16.2518 };
const LA_OROTAVA = { lat: 28.3908, lng: -16.5231 };

test('acceptance 06: picking a new start point asks first, and Cancel keeps the old one', async ({
  page,
  openApp,
}) => {
  await openApp(await addRider());
  await getButton(page, 'Create').click();
  await addRoutePoint(page, 'Choose start point', SEVILLA);

  await getButton(page, 'Start point: Sevilla').click();
  await getButton(page, 'Change on the map').click();
  await movePin(page, CARMONA);
  await expectAccessible(page);
  await getButton(page, 'Use this point').click();
  const dialog = page.getByRole('alertdialog', { name: 'Replace the chosen point?' });
  await getButton(dialog, 'Cancel').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Start point: Sevilla')).toBeVisible();
});

test('publishes a ride with the estimates of its route and opens it', async ({ page, openApp }) => {
  await openApp(await addRider());
  await fillRideForm(page, { title: 'Desayuno en Carmona', start: SEVILLA, stops: [CARMONA] });
  await getButton(page, 'Publish ride').click();

  await expect(page.getByText('Ride published')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Desayuno en Carmona' })).toBeVisible();
  expect(await readRides()).toMatchObject([{ km: 32, minutes: 40, tags: ['curves'] }]);
});

test('shows a ride in Tenerife at the time that its organiser entered', async ({
  page,
  openApp,
}) => {
  await openApp(await addRider());
  await fillRideForm(page, { title: 'Subida al Teide', start: SANTA_CRUZ, stops: [LA_OROTAVA] });
  await pickDateOrTime(page, 'Time', '10:30');
  await getButton(page, 'Publish ride').click();

  await expect(page.getByText('Ride published')).toBeVisible();
  await expect(page.getByText('10:30 (Canary time)').filter({ visible: true })).toBeVisible();
  const [ride] = await readRides();
  expect(toWallClock(ride.startsAt, 'Atlantic/Canary').clockTime).toBe('10:30');
});

test('publishes a weekly ride again in three taps', async ({ page, openApp }) => {
  const organiser = await addRider();
  const ride = await addRide(organiser, { stops: [{ ...CARMONA, label: 'Carmona' }] });
  await openApp(organiser, { path: `/ride/${ride.id}` });

  await getButton(page, 'More options').click();
  await getButton(page, 'Repeat ride').click();
  await getButton(page, 'Publish ride').click();

  await expect(page.getByText('Ride published')).toBeVisible();
  const { title, km, routeCoordinates } = ride;
  expect(await readRides()).toMatchObject([
    { id: ride.id },
    { title, km, routeCoordinates, startsAt: getRepeatStartTime(ride, Date.now()) },
  ]);
});

test('shows an edit on Ride detail', async ({ page, openApp }) => {
  const organiser = await addRider();
  const ride = await addRide(organiser);
  await openApp(organiser, { path: `/ride/${ride.id}` });

  await chooseRideMenuItem(page, 'Edit ride');
  await page.getByLabel('Title').fill('Sierra Norte by Cazalla');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Sierra Norte by Cazalla' })).toBeVisible();
});

test('cancels a ride after a confirmation', async ({ page, openApp }) => {
  const organiser = await addRider();
  const ride = await addRide(organiser);
  await openApp(organiser, { path: `/ride/${ride.id}` });

  await chooseRideMenuItem(page, 'Cancel ride');
  await getButton(page.getByRole('alertdialog'), 'Cancel ride').click();

  await expect(page.getByText('This ride was cancelled')).toBeVisible();
});

test('removes a participant from Ride detail', async ({ page, openApp }) => {
  const organiser = await addRider();
  const ride = await addRide(organiser);
  await addParticipation(ride, await addRider({ displayName: 'Dani Luque' }));
  await openApp(organiser, { path: `/ride/${ride.id}` });

  await getButton(page, 'Manage').click();
  await getButton(page, 'Remove Dani Luque').click();
  await getButton(page.getByRole('alertdialog'), 'Remove').click();

  await expect(page.getByText('Removed from the ride')).toBeVisible();
  await expect(page.getByText('Dani Luque')).toBeHidden();
});

test('shares the title as it was typed, with the link', async ({ page, openApp }) => {
  const title = `<script>alert("Ronda's")</script> 🏍️`;
  const ride = await addRide(await addRider(), { title });
  await openApp(await addRider(), { path: `/ride/${ride.id}` });

  await getButton(page, 'Share').click();

  const [message] = await readFake(page, 'system.sharedMessages');
  expect(message.split('\n')).toEqual([
    title,
    expect.any(String),
    'From Sevilla · 120 km',
    expect.stringContaining(`/ride/${ride.id}`),
  ]);
});
