import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  auth,
  db,
  expect,
  expectAccessible,
  test,
} from '../support/browser/index.js';
import { getButton } from '../support/browser/rideForm.js';
import { getLegalPageUrl, openSettingsRow } from '../support/browser/riders.js';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function confirmAccountDeletion(page) {
  await openSettingsRow(page, 'Delete account');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
}

test('deleting the account signs out and leaves nothing in Auth, Firestore or the phone', async ({
  page,
  openApp,
}) => {
  const lucia = await addRider({ displayName: 'Lucía Romero' });
  await addMotorcycle(lucia);
  await openApp(lucia);
  await expect.poll(() => readStorage(page)).toContain('Lucía Romero');

  await confirmAccountDeletion(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect((await auth.listUsers()).users).toEqual([]);
  expect(await db.collection('profiles').listDocuments()).toEqual([]);
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`Lucía|${lucia.id}`));
});

test('participants are e-mailed when their organiser deletes the account', async ({
  page,
  openApp,
  mailbox,
}) => {
  const lucia = await addRider();
  const paco = await addRider({ displayName: 'Paco Ruiz' });
  await addParticipation(await addRide(lucia, { title: 'Sierra Norte loop' }), paco);
  await openApp(lucia);

  await confirmAccountDeletion(page);

  const { subject } = await mailbox.waitForMessage(paco.email, /cancelled/i);
  expect(subject).toContain('Sierra Norte loop');
});

test('a deletion whose response is lost still signs out', async ({ page, openApp }) => {
  await openApp(await addRider());
  await page.route(
    '**/deleteUserAccount',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await confirmAccountDeletion(page);

  expect((await auth.listUsers()).users).toEqual([]);
});

test('the Privacy policy is readable before sign-in', async ({ page, openApp }) => {
  await openApp(null);

  await page.getByRole('link', { name: 'Privacy policy' }).click();

  await expect(
    page.getByRole('heading', { name: 'Your rights and a copy of your data' }),
  ).toBeVisible();
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-ES' });

  test('the web page of the Terms is in Spanish and names the operator', async ({ page }) => {
    await page.goto(getLegalPageUrl('terms'));

    await expect(page.getByRole('heading', { name: 'Condiciones de uso' })).toBeVisible();
    await expect(page.getByText('Puedes escribirnos a operator@example.com')).toBeVisible();
    await expectAccessible(page);
  });
});
