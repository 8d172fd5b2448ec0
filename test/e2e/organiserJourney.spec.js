import { HOUR_MS } from '@rafaga/domain';
import { addRider, db, expect, readFake, SEVILLA, test } from '../support/browser/index.js';
import {
  chooseRideMenuItem,
  fillRideForm,
  getButton,
  pickDateOrTime,
  readRides,
} from '../support/browser/rideForm.js';

const TITLE = 'Desayuno en Carmona';
const CARMONA = { lat: 37.4713, lng: -5.6461 };

async function backdateCancellation(hourCount) {
  const [ride] = await readRides();
  await db
    .doc(`rides/${ride.id}`)
    .update({ cancelledAt: new Date(Date.now() - hourCount * HOUR_MS) });
}

test('a rider who joined hears of a new time and of the cancellation', async ({
  page,
  openApp,
  openAppOnNewDevice,
  mailbox,
}) => {
  const [organiser, rider] = await Promise.all([
    addRider({ displayName: 'Paco Ruiz' }),
    addRider(),
  ]);

  await test.step('the organiser publishes a ride', async () => {
    await openApp(organiser);
    await fillRideForm(page, { title: TITLE, start: SEVILLA, stops: [CARMONA] });
    await getButton(page, 'Publish ride').click();
    await expect(page.getByText('Ride published')).toBeVisible();
  });

  const riderPage = await openAppOnNewDevice(rider);
  await test.step('the rider finds and joins it', async () => {
    await getButton(riderPage, `Join: ${TITLE}`).click();
    await expect.poll(readRides).toMatchObject([{ participantCount: 2 }]);
  });

  await test.step('the organiser changes the time', async () => {
    await chooseRideMenuItem(page, 'Edit ride');
    await pickDateOrTime(page, 'Time', '10:30');
    await getButton(page, 'Save changes').click();
    const { text } = await mailbox.waitForMessage(rider.email, /New start time/);
    expect(text).toContain('10:30');
  });

  await test.step('the organiser cancels', async () => {
    await chooseRideMenuItem(page, 'Cancel ride');
    await getButton(page.getByRole('alertdialog'), 'Cancel ride').click();
    const { subject } = await mailbox.waitForMessage(rider.email, /Ride cancelled/);
    expect(subject).toContain(TITLE);
  });

  await test.step('the rider has both notifications', async () => {
    await expect
      .poll(() => readFake(riderPage, 'localNotifications.displayed'))
      .toMatchObject([{ title: 'New start time' }, { title: 'Ride cancelled' }]);
    await expect(getButton(riderPage, 'Notifications, 2 unread')).toBeVisible();
    await expect(getButton(riderPage, `Cancelled: ${TITLE}`)).toBeVisible();
  });

  await test.step('the ride is listed as cancelled for 24 hours', async () => {
    await backdateCancellation(23.9);
    await expect(getButton(await openAppOnNewDevice(rider), `Cancelled: ${TITLE}`)).toBeVisible();

    await backdateCancellation(24.1);
    await expect((await openAppOnNewDevice(rider)).getByText('No rides nearby')).toBeVisible();
  });
});
