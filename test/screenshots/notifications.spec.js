import { addNotifications } from '../../functions/src/notifications/addNotifications.js';
import {
  addRide,
  addRider,
  captureScreen,
  captureVariants,
  db,
  dependencies,
  expect,
  test,
} from '../support/browser/index.js';

const TITLE = 'Curvas a Ronda por El Burgo';
const LONGEST_TITLE = 'Desfiladero de los Gaitanes, Torcal y vuelta por la Axarquía';

const KINDS = [
  'ride-started',
  'ride-cancelled',
  'ride-time-changed',
  'ride-start-point-changed',
  'participant-removed',
  'guide-assigned',
];

async function notifyRider(rider, kinds, title) {
  const ride = await addRide(await addRider(), { title });
  const batch = db.batch();
  for (const kind of kinds)
    addNotifications(dependencies, batch, { kind, ride, recipientIds: [rider.id] });
  await batch.commit();
}

test('notifications', async ({ page, openApp }) => {
  const rider = await addRider();
  await openApp(rider);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications/empty');

  await notifyRider(rider, KINDS, TITLE);
  await notifyRider(rider, ['ride-expired'], LONGEST_TITLE);
  await expect(page.getByText('New', { exact: true })).toHaveCount(KINDS.length + 1);
  await captureVariants(page, 'notifications/list');
});

test('notifications offline', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByRole('heading', { name: 'Not saved on this phone yet' })).toBeVisible();
  await captureScreen(page, 'notifications/offline');
});

test('notification e-mails', async ({ page, mailbox }) => {
  for (const [language, kind, title] of [
    ['en', 'ride-cancelled', TITLE],
    ['es', 'ride-time-changed', LONGEST_TITLE],
  ]) {
    const rider = await addRider({ language });
    await notifyRider(rider, [kind], title);
    await page.setContent((await mailbox.waitForMessage(rider.email)).html);
    await captureScreen(page, `notifications/email.${language}`);
  }
});
