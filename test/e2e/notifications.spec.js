import { HOUR_MS } from '@rafaga/domain';
import { addNotifications } from '../../functions/src/notifications/addNotifications.js';
import { cancelRide } from '../../functions/src/rides/cancelRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  callFake,
  db,
  dependencies,
  expect,
  readFake,
  relaunchApp,
  test,
} from '../support/browser/index.js';

const TITLE = 'Curvas a Ronda';

async function addJoinedRide(title = TITLE) {
  const [organiser, rider] = await Promise.all([addRider(), addRider()]);
  const ride = await addRide(organiser, { title });
  await addParticipation(ride, rider);
  const cancel = () => cancelRide(dependencies, { profileId: organiser.id }, { rideId: ride.id });
  return { rider, ride, cancel };
}

async function addNotification(rider, ride, kind) {
  const batch = db.batch();
  addNotifications(dependencies, batch, { kind, ride, recipientIds: [rider.id] });
  await batch.commit();
}

async function waitForRides(page) {
  await expect(page.getByText(TITLE).first()).toBeVisible();
}

const pollFake = (page, name) => expect.poll(() => readFake(page, `localNotifications.${name}`));

test('permission is asked after the first join, not before', async ({ page, openApp }) => {
  await addRide(await addRider(), { title: TITLE });
  await openApp(await addRider());
  await waitForRides(page);
  expect(await readFake(page, 'localNotifications.permissionRequestCount')).toBe(0);

  await page.getByRole('button', { name: /^Join/ }).click();

  await pollFake(page, 'permissionRequestCount').toBe(1);
});

test('the reminder is two hours before the start and follows a change of time', async ({
  page,
  openApp,
}) => {
  const { rider, ride } = await addJoinedRide();
  await openApp(rider);
  await pollFake(page, 'reminders').toMatchObject([{ at: ride.startsAt - 2 * HOUR_MS }]);

  await db.doc(`rides/${ride.id}`).update({ startsAt: new Date(ride.startsAt + HOUR_MS) });

  await pollFake(page, 'reminders').toMatchObject([{ at: ride.startsAt - HOUR_MS }]);
});

test('a cancellation removes the reminder', async ({ page, openApp }) => {
  const { rider, cancel } = await addJoinedRide();
  await openApp(rider);
  await pollFake(page, 'reminders').toHaveLength(1);

  await cancel();

  await pollFake(page, 'reminders').toEqual([]);
});

test('a notification is displayed once across restarts', async ({ page, openApp }) => {
  const { rider, cancel } = await addJoinedRide();
  await cancel();
  await openApp(rider);
  await pollFake(page, 'displayed').toMatchObject([{ title: 'Ride cancelled' }]);

  await relaunchApp(page);
  await addNotification(rider, await addRide(rider), 'ride-started');

  await pollFake(page, 'displayed').toMatchObject([{ title: 'The ride has started' }]);
});

test('opening the list clears the count on the bell', async ({ page, openApp }) => {
  const { rider, cancel } = await addJoinedRide();
  await cancel();
  await openApp(rider);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await expect(page.getByRole('button', { name: /^Ride cancelled/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a tap on a displayed notification opens its ride', async ({ page, openApp }) => {
  const { rider, ride } = await addJoinedRide();
  await openApp(rider);
  await waitForRides(page);

  await callFake(page, 'localNotifications.openRide', ride.id);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});

test.describe('a title with markup, quotes, an emoji and a header line', () => {
  const FIRST_LINE = `<script>"Paco's"</script> 🏍️`;
  const HEADER_LINE = 'Bcc: eve@example.com';

  // The title is stored directly, so that the e-mail does not rely on the form's normalization.
  async function receiveCancellation(mailbox) {
    const { rider, cancel } = await addJoinedRide(`${FIRST_LINE}\r\n${HEADER_LINE}`);
    await cancel();
    return { rider, message: await mailbox.waitForMessage(rider.email, /^Ride cancelled/) };
  }

  test('is one line of text in the subject', async ({ mailbox }) => {
    const { message } = await receiveCancellation(mailbox);

    expect(message.subject).toBe(`Ride cancelled: ${FIRST_LINE} ${HEADER_LINE}`);
  });

  test('adds no recipient', async ({ mailbox }) => {
    const { rider, message } = await receiveCancellation(mailbox);

    expect(message.recipients).toEqual([rider.email]);
  });

  test('is text in both bodies', async ({ page, mailbox }) => {
    const { message } = await receiveCancellation(mailbox);

    await page.setContent(message.html);

    await expect(page.getByRole('heading')).toHaveText(
      `Ride cancelled: ${FIRST_LINE} ${HEADER_LINE}`,
    );
    await expect(page.locator('script')).toHaveCount(0);
    expect(message.text).toContain(`${FIRST_LINE}\n${HEADER_LINE}`);
  });
});
