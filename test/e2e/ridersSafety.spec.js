import { addRide, addRider, db, expect, expectAccessible, test } from '../support/browser/index.js';
import { getButton } from '../support/browser/rideForm.js';
import {
  getRiderRow,
  goBack,
  openRiderProfile,
  openRidersTab,
  openSettingsRow,
  selectMenuItem,
} from '../support/browser/riders.js';

const OPERATOR_EMAIL = 'operator@example.com';

const countDocuments = async (collectionName) => (await db.collection(collectionName).get()).size;

function addFollow(follower, followee) {
  const follow = { followerId: follower.id, followeeId: followee.id, createdAt: new Date() };
  return db.doc(`follows/${follower.id}_${followee.id}`).set(follow);
}

async function blockRider(page, displayName) {
  await openRiderProfile(page, displayName);
  await selectMenuItem(page, 'Block');
  await getButton(page.getByRole('alertdialog'), 'Block').click();
  await expect(page.getByRole('heading', { name: `You blocked ${displayName}` })).toBeVisible();
}

async function sendReport(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('It happened last Sunday.');
  await getButton(page, 'Send report').click();
}

test('blocking removes the follows in both directions', async ({ page, openApp }) => {
  const lucia = await addRider();
  const tomas = await addRider({ displayName: 'Tomás Bravo' });
  await Promise.all([addFollow(lucia, tomas), addFollow(tomas, lucia)]);
  await openApp(lucia);

  await blockRider(page, 'Tomás Bravo');

  await expect.poll(() => countDocuments('follows')).toBe(0);
});

test('blocking hides the blocker and their ride from the blocked rider', async ({
  page,
  openApp,
  openAppOnNewDevice,
}) => {
  const lucia = await addRider({ displayName: 'Lucía Romero' });
  await addRide(lucia, { title: 'Sierra Norte loop' });
  const tomasPage = await openAppOnNewDevice(await addRider({ displayName: 'Tomás Bravo' }));
  await expect(tomasPage.getByText('Sierra Norte loop')).toBeVisible();
  await openApp(lucia);

  await blockRider(page, 'Tomás Bravo');

  await expect(tomasPage.getByText('No rides nearby')).toBeVisible();
  await openRidersTab(tomasPage);
  await expect(tomasPage.getByText('No riders nearby yet')).toBeVisible();
});

test('a rider unblocked in Settings is listed again', async ({ page, openApp }) => {
  const lucia = await addRider();
  const tomas = await addRider({ displayName: 'Tomás Bravo' });
  await db.doc(`blocks/${lucia.id}_${tomas.id}`).set({
    blockerId: lucia.id,
    blockedId: tomas.id,
    blockedName: 'Tomás Bravo',
    createdAt: new Date(),
  });
  await openApp(lucia);
  await openSettingsRow(page, 'Blocked riders');

  await getButton(page, 'Unblock Tomás Bravo').click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await goBack(page);
  await expect(page.getByText("You haven't blocked anyone")).toHaveCount(0);
  await goBack(page);
  await openRidersTab(page);

  await expect(getRiderRow(page, 'Tomás Bravo')).toBeVisible();
});

test('a report of a rider is e-mailed to the operator', async ({ page, openApp, mailbox }) => {
  await addRider({ displayName: 'Tomás Bravo' });
  await openApp(await addRider());
  await openRiderProfile(page, 'Tomás Bravo');
  await selectMenuItem(page, 'Report rider');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  await sendReport(page, 'Harassment or threats');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  const { text } = await mailbox.waitForMessage(OPERATOR_EMAIL, /Tomás Bravo/);
  expect(text).toContain('It happened last Sunday.');
});

test('a report of a ride is stored while SMTP is down', async ({ page, openApp, mailbox }) => {
  const ride = await addRide(await addRider());
  await mailbox.stop();
  await openApp(await addRider(), { path: `/ride/${ride.id}` });
  await selectMenuItem(page, 'Report ride');

  await sendReport(page, 'Dangerous or illegal riding');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  const { docs } = await db.collection('reports').get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { subjectId: ride.id, emailedAt: null },
  ]);
});

test('a report sent again after a lost response is stored once', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await openApp(await addRider(), { path: `/ride/${ride.id}` });
  await selectMenuItem(page, 'Report ride');
  await page.route(
    '**/reportContent',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await sendReport(page, 'Spam or advertising');
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  expect(await countDocuments('reports')).toBe(1);
});
