import {
  addRide,
  addRider,
  captureScreen,
  captureVariants,
  expect,
  test,
} from '../support/browser/index.js';
import {
  goBack,
  openRiderProfile,
  openSettingsRow,
  selectMenuItem,
} from '../support/browser/riders.js';

const LONGEST_NAME = 'María del Pilar Fernández de Villalobos';

test('block', async ({ page, openApp }) => {
  await addRider({ displayName: LONGEST_NAME });
  await openApp(await addRider());
  await openRiderProfile(page, LONGEST_NAME);
  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByRole('button', { name: 'Block' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'safety/menu');

  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeHidden();
  await captureScreen(page, 'safety/block-dialog');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeVisible();
  await captureScreen(page, 'safety/profile-blocked');

  await goBack(page);
  await openSettingsRow(page, 'Blocked riders');
  await expect(page.getByRole('status')).toBeHidden();
  await captureVariants(page, 'safety/blocked-riders');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'safety/blocked-riders-empty');
});

test('private profile and report', async ({ page, context, openApp }) => {
  const ride = await addRide(await addRider({ displayName: 'Inés Roldán', discoverable: false }));
  await openApp(await addRider(), { path: `/ride/${ride.id}` });
  await page.getByRole('button', { name: /Inés Roldán/ }).click();
  await expect(page.getByText('This profile is private')).toBeVisible();
  await captureScreen(page, 'safety/profile-private');

  await selectMenuItem(page, 'Report rider');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureVariants(page, 'safety/report');

  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen(page, 'safety/report-invalid');

  await page.getByRole('textbox', { name: 'Details' }).fill('Asks for money to join.');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'safety/report-offline');
});
