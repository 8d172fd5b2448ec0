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

const KINDS = [
  'ride-started',
  'ride-cancelled',
  'ride-time-changed',
  'ride-start-point-changed',
  'participant-removed',
  'guide-assigned',
];

test('notifications', async ({ page, openApp }) => {
  const rider = await addRider();
  await openApp(rider);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications/empty');

  const ride = await addRide(await addRider(), { title: 'Curvas a Ronda por El Burgo' });
  const batch = db.batch();
  for (const kind of KINDS)
    addNotifications(dependencies, batch, { kind, ride, recipientIds: [rider.id] });
  await batch.commit();
  await expect(page.getByText('New', { exact: true })).toHaveCount(KINDS.length);
  await captureVariants(page, 'notifications/list');
});
