import { DAY_MS } from '@rafaga/domain';
import { addRide, addRider, db, expect, test } from '../support/browser/index.js';
import { openCrashScreen, relaunchWithStorage } from '../support/browser/corruptStorage.js';
import { signIn } from '../support/browser/signIn.js';

const TITLE = 'Curvas a Ronda';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
const getJoinButton = (page) => page.getByRole('button', { name: /^Join\b/ });

async function openWithStoredRide(page, openApp) {
  const rider = await addRider({ displayName: 'Lucía Moreno' });
  const ride = await addRide(await addRider(), { title: TITLE });
  await openApp(rider);
  await expect.poll(() => readStorage(page)).toContain(TITLE);
  return { rider, ride };
}

test('with every stored value truncated, the app opens signed in and reloads', async ({
  page,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(/JSON|restore the persisted cache/);
  await openWithStoredRide(page, openApp);

  await relaunchWithStorage(page, 'rafaga:', '{"timestamp":17');

  await expect(page.getByText(TITLE)).toBeVisible();
});

test('a stored cache that breaks a screen is discarded by Restart', async ({
  page,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(/TypeError/);
  await openWithStoredRide(page, openApp);
  await openCrashScreen(page);

  await page.getByRole('button', { name: 'Restart' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();

  await expect(page.getByText('Nothing new')).toBeVisible();
});

test("a second rider on the same phone gets none of the first rider's data or actions", async ({
  page,
  openApp,
  mailbox,
}) => {
  const { rider, ride } = await openWithStoredRide(page, openApp);
  const secondRider = await addRider({ displayName: 'Marcos Vidal' });
  await page.route('**/joinRide', (route) => route.abort());
  await getJoinButton(page).click();
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.unroute('**/joinRide');

  await signIn(page, mailbox, secondRider.email);

  await expect(getJoinButton(page)).toBeVisible();
  expect(await readStorage(page)).not.toContain(rider.id);
  expect((await db.doc(`rides/${ride.id}`).get()).get('participantCount')).toBe(1);
});

for (const [direction, offsetMs] of [
  ['behind', -DAY_MS],
  ['ahead', DAY_MS],
]) {
  test(`with the device clock a day ${direction}, a join is applied once`, async ({
    page,
    openApp,
  }) => {
    await page.clock.setSystemTime(Date.now() + offsetMs);
    const { ride } = await openWithStoredRide(page, openApp);

    await getJoinButton(page).click();

    await expect
      .poll(async () => (await db.doc(`rides/${ride.id}`).get()).get('participantCount'))
      .toBe(2);
  });
}
