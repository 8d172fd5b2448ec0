import {
  addRider,
  captureScreen,
  captureVariants,
  expect,
  test,
} from '../support/browser/index.js';
import { getLegalPageUrl, goBack, openSettingsRow } from '../support/browser/riders.js';

test('legal documents and account deletion', async ({ page, openApp }) => {
  await openApp(await addRider());
  await openSettingsRow(page, 'Privacy policy');
  await expect(page.getByRole('heading', { name: 'What we keep' })).toBeVisible();
  await captureVariants(page, 'account/privacy');
  await goBack(page);

  await page.getByRole('button', { name: 'Terms' }).click();
  await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();
  await captureVariants(page, 'account/terms');
  await goBack(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'What goes' })).toBeVisible();
  await captureVariants(page, 'account/delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'account/delete-dialog');
});

test('legal web page', async ({ page }) => {
  await page.goto(getLegalPageUrl('privacy'));
  await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
  await captureScreen(page, 'account/privacy-web');
});
