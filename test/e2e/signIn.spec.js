import {
  addRider,
  auth,
  db,
  expect,
  expectAccessible,
  relaunchApp,
  test,
} from '../support/browser/index.js';
import {
  completeOnboarding,
  enterSignInCode,
  fillProfile,
  requestSignInCode,
  signIn,
} from '../support/browser/signIn.js';

const EMAIL = 'rider@example.com';

const getRidesHeading = (page) => page.getByRole('heading', { name: 'Rides', exact: true });

test('acceptance 01: a new rider signs in, completes onboarding and sees the empty state', async ({
  page,
  openApp,
  mailbox,
}) => {
  await openApp(null);
  await expect(page.getByRole('heading', { name: 'Ráfaga' })).toBeVisible();
  await expectAccessible(page);

  await signIn(page, mailbox, EMAIL);
  await completeOnboarding(page);

  await expect(page.getByText('No rides nearby')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create ride' }).last()).toBeVisible();
});

test('a returning rider who types capitals and spaces reaches the same account', async ({
  page,
  openApp,
  mailbox,
}) => {
  const rider = await addRider();
  await openApp(null);

  const code = await requestSignInCode(page, mailbox, ` ${rider.email.toUpperCase()} `);
  await enterSignInCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getRidesHeading(page)).toBeVisible();
  expect((await auth.listUsers()).users).toHaveLength(1);
});

test('a wrong code says so and allows a retry', async ({ page, openApp, mailbox }) => {
  await openApp(null);
  const code = await requestSignInCode(page, mailbox, EMAIL);

  await enterSignInCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByText("That code isn't right. Tries left: 4.")).toBeVisible();
  await expectAccessible(page);
  await enterSignInCode(page, code);

  await expect(page.getByRole('heading', { name: 'Welcome to Ráfaga' })).toBeVisible();
});

test('an expired code asks for a new one', async ({ page, openApp, mailbox }) => {
  await openApp(null);
  const code = await requestSignInCode(page, mailbox, EMAIL);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const [codeRef] = await db.collection('signInCodes').listDocuments();
  await codeRef.update({ expiresAt: new Date(0) });

  await enterSignInCode(page, code);

  await expect(page.getByText('That code has expired. Ask for a new one.')).toBeVisible();
});

test('with Functions unreachable the app stays on Sign-in with the address', async ({
  page,
  openApp,
}) => {
  await page.route('**/requestCode', (route) => route.abort());
  await openApp(null);

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(page.getByText("We can't reach Ráfaga.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(EMAIL);
});

test('with SMTP down the app says that the e-mail was not sent', async ({
  page,
  openApp,
  mailbox,
}) => {
  await mailbox.stop();
  await openApp(null);

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await expect(page.getByText("We couldn't send the email.")).toBeVisible();
});

test('the session survives a restart without a network', async ({ page, context, openApp }) => {
  const rider = await addRider();
  await openApp(rider);
  await expect(page.getByText('No rides nearby')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(rider.displayName);

  await context.setOffline(true);
  await relaunchApp(page);

  await expect(getRidesHeading(page)).toBeVisible();
});

test('onboarding stores the garage point chosen on the map', async ({ page, openApp, mailbox }) => {
  await openApp(null);
  await signIn(page, mailbox, EMAIL);
  await fillProfile(page);

  await page.getByRole('button', { name: 'Pick it on the map' }).click();
  await page.getByRole('button', { name: 'Use this point' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByText('From my garage')).toBeVisible();
});

test('onboarding ends on Rides after the first motorcycle is saved', async ({
  page,
  openApp,
  mailbox,
}) => {
  await openApp(null);
  await signIn(page, mailbox, EMAIL);
  await fillProfile(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Add motorcycle' }).click();
  await page.getByRole('textbox', { name: 'Make' }).fill('Honda');
  await page.getByRole('textbox', { name: 'Model' }).fill('Transalp');
  await page.getByRole('textbox', { name: 'Displacement' }).fill('755');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRidesHeading(page)).toBeVisible();
});
