import {
  addParticipation,
  addRide,
  addRider,
  expect,
  getPointNorthOf,
  relaunchApp,
  SEVILLA,
  test,
  waitUntilStored,
} from '../support/browser/index.js';
import { expectParticipantCount, getCardButton } from '../support/browser/rides.js';

const FIRESTORE_REQUESTS = '**/google.firestore.v1.Firestore/**';
const JOIN_REQUESTS = '**/joinRide';

const getOfflineBar = (page) => page.getByText(/^Offline/);

test.describe('with three cached rides', () => {
  test.beforeEach(async ({ page, openApp }) => {
    const organiser = await addRider();
    for (const title of ['Aracena', 'Cazalla', 'Grazalema']) await addRide(organiser, { title });
    await openApp(await addRider());
    await waitUntilStored(page, 'Grazalema');
  });

  test('acceptance 10: Rides opens in airplane mode with the cached list and the Offline bar', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);

    await relaunchApp(page);

    await expect(getOfflineBar(page)).toBeVisible();
    await expect(page.getByTestId(/^ride-card-/)).toHaveCount(3);
    await expect(page.getByText('No rides nearby')).toBeHidden();
  });

  test('an unreachable server does not empty the cache', async ({ page }) => {
    await page.route(FIRESTORE_REQUESTS, (route) => route.abort());
    await relaunchApp(page);
    await expect(getOfflineBar(page)).toBeVisible();

    await relaunchApp(page);

    await expect(page.getByTestId(/^ride-card-/)).toHaveCount(3);
  });

  test('a relaunch shows the cached list before any response', async ({ page }) => {
    await page.route(/googleapis\.com|google\.firestore/, () => {});

    await relaunchApp(page);

    await expect(page.getByTestId(/^ride-card-/)).toHaveCount(3);
    await expect(getOfflineBar(page)).toBeHidden();
  });
});

test('a ride that I joined opens offline with its stops and participants', async ({
  page,
  context,
  openApp,
}) => {
  const rider = await addRider();
  const stops = [{ ...getPointNorthOf(SEVILLA, 120), label: 'Venta del Alto' }];
  const ride = await addRide(await addRider(), { start: getPointNorthOf(SEVILLA, 100), stops });
  await addParticipation(ride, rider);
  await addParticipation(ride, await addRider({ displayName: 'Rocío Vega' }));
  await openApp(rider);
  await waitUntilStored(page, 'Venta del Alto');
  await waitUntilStored(page, 'Rocío Vega');
  await context.setOffline(true);
  await relaunchApp(page);

  await page.getByRole('button', { name: /^Your next ride/ }).click();

  await expect(page.getByText('Venta del Alto')).toBeVisible();
  await expect(page.getByText('Rocío Vega')).toBeVisible();
});

test.describe('a join', () => {
  let ride;

  test.beforeEach(async ({ page, openApp }) => {
    ride = await addRide(await addRider(), { riderLimit: 2 });
    await openApp(await addRider());
    await waitUntilStored(page, ride.title);
  });

  async function expectJoinedOnce(page) {
    await expectParticipantCount(ride, 2);
    await expect(page.getByRole('status')).toContainText("You're in");
    await expect(getCardButton(page, 'Joined', ride)).toBeVisible();
    await expect(page.getByTestId(`ride-card-${ride.id}`)).toContainText('2/2');
  }

  test('made offline survives a relaunch and is sent on reconnect', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(getOfflineBar(page)).toBeVisible();
    await getCardButton(page, 'Join', ride).click();
    await relaunchApp(page);
    await expect(getCardButton(page, 'Pending', ride)).toBeVisible();

    await context.setOffline(false);

    await expectJoinedOnce(page);
  });

  test('made offline rolls back with a toast when the ride has filled', async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await getCardButton(page, 'Join', ride).click();
    await addParticipation(ride, await addRider());

    await context.setOffline(false);

    await expect(page.getByRole('status')).toContainText(
      "You couldn't join “Sierra Norte loop”. Full",
    );
    await expect(getCardButton(page, 'Full', ride)).toBeVisible();
  });

  test('is sent again when the app is killed before the request arrives', async ({ page }) => {
    await page.route(JOIN_REQUESTS, () => {}, { times: 1 });
    const joinRequest = page.waitForRequest(JOIN_REQUESTS);
    await getCardButton(page, 'Join', ride).click();
    await joinRequest;

    await relaunchApp(page);

    await expectJoinedOnce(page);
  });

  test('counts once when the app is killed between the commit and the response', async ({
    page,
  }) => {
    await page.route(JOIN_REQUESTS, (route) => route.fetch(), { times: 1 });
    await getCardButton(page, 'Join', ride).click();
    await expectParticipantCount(ride, 2);

    await relaunchApp(page);

    await expectJoinedOnce(page);
  });

  test('counts once when the connection drops before the response', async ({ page }) => {
    async function dropResponse(route) {
      await route.fetch();
      await route.abort();
    }
    await page.route(JOIN_REQUESTS, dropResponse, { times: 1 });
    const replayResponse = page.waitForResponse(JOIN_REQUESTS);

    await getCardButton(page, 'Join', ride).click();

    await replayResponse;
    await expectJoinedOnce(page);
  });

  test('stays pending while Functions is down and is sent when it is back', async ({ page }) => {
    await page.route(JOIN_REQUESTS, (route) => route.fulfill({ status: 503 }));
    await getCardButton(page, 'Join', ride).click();
    await expect(getCardButton(page, 'Pending', ride)).toBeVisible();

    await page.unroute(JOIN_REQUESTS);

    await expectJoinedOnce(page);
  });
});
