import { captureScreen, captureVariants, expect, test } from '../support/browser/index.js';
import {
  enterSignInCode,
  fillProfile,
  requestSignInCode,
  signIn,
} from '../support/browser/signIn.js';

const EMAIL = 'lucia@example.com';

test('sign-in', async ({ page, openApp, mailbox }) => {
  await openApp(null);
  await expect(page.getByRole('heading', { name: 'Ráfaga' })).toBeVisible();
  await captureVariants(page, 'sign-in/email');

  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Enter your email address.')).toBeVisible();
  await captureScreen(page, 'sign-in/email-error');

  const code = await requestSignInCode(page, mailbox, EMAIL);
  await enterSignInCode(page, code.slice(0, 3));
  await captureVariants(page, 'sign-in/code');

  await enterSignInCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await captureScreen(page, 'sign-in/code-wrong');

  await page.setContent((await mailbox.waitForMessage(EMAIL)).html);
  await captureScreen(page, 'sign-in/code-email');
});

test('onboarding', async ({ page, openApp, mailbox }) => {
  await openApp(null);
  await signIn(page, mailbox, EMAIL);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen(page, 'onboarding/profile-errors');

  await page.getByRole('button', { name: /^Home locality/ }).click();
  await expect(page.getByRole('heading', { name: 'Andalusia' })).toBeVisible();
  await captureVariants(page, 'onboarding/locality-search');
  await page.getByRole('textbox', { name: 'Search towns and cities' }).fill('Lisboa');
  await expect(page.getByText('No locality by that name')).toBeVisible();
  await captureScreen(page, 'onboarding/locality-search-empty');
  await page.getByRole('button', { name: 'Close' }).click();

  await fillProfile(page, { locality: 'Vélez-Málaga' });
  await captureVariants(page, 'onboarding/profile');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('What do you ride?')).toBeVisible();
  await captureVariants(page, 'onboarding/garage-offer');
});
