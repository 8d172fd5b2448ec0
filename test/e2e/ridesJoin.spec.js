import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  expect,
  expectAccessible,
  relaunchApp,
  SEVILLA,
  test,
} from '../support/browser/index.js';
import { expectParticipantCount, getCardButton } from '../support/browser/rides.js';

test('one tap on the card joins the ride', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await openApp(await addRider());

  await getCardButton(page, 'Join', ride).click();

  await expectParticipantCount(ride, 2);
  await expect(getCardButton(page, 'Joined', ride)).toBeVisible();
});

test('a first join leaves the card where it was', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await openApp(await addRider());
  const card = page.getByTestId(`ride-card-${ride.id}`);
  const expectedBox = await card.boundingBox();

  await getCardButton(page, 'Join', ride).dblclick();

  await expectParticipantCount(ride, 2);
  expect(await card.boundingBox()).toEqual(expectedBox);
});

test('Join changes the card before any response', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await openApp(await addRider());
  await page.route('**/joinRide', () => {});

  await getCardButton(page, 'Join', ride).click();

  await expect(getCardButton(page, 'Joined', ride)).toBeVisible();
  await expect(page.getByTestId(`ride-card-${ride.id}`)).toContainText('2/10');
  await expectParticipantCount(ride, 1);
});

test('Undo leaves the ride that was just joined', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await openApp(await addRider());
  const leaveResponse = page.waitForResponse((response) => response.url().endsWith('/leaveRide'));

  await getCardButton(page, 'Join', ride).click();
  await page.getByRole('button', { name: 'Undo' }).click();

  await leaveResponse;
  await expectParticipantCount(ride, 1);
  await expect(getCardButton(page, 'Join', ride)).toBeVisible();
});

test('acceptance 04: a third rider who taps Join on a ride limited to 2 is refused with Full', async ({
  page,
  openApp,
}) => {
  const ride = await addRide(await addRider(), { riderLimit: 2 });
  await openApp(await addRider());
  await expect(getCardButton(page, 'Join', ride)).toBeVisible();
  await addParticipation(ride, await addRider());

  await getCardButton(page, 'Join', ride).click();

  await expect(page.getByRole('status')).toContainText('Full');
  await expect(getCardButton(page, 'Full', ride)).toBeVisible();
  await expectParticipantCount(ride, 2);
});

test("Ride detail shows another rider's join and leave live", async ({
  page,
  openApp,
  openAppOnNewDevice,
}) => {
  const organiser = await addRider();
  const rider = await addRider({ displayName: 'Rocío Vega' });
  await addMotorcycle(rider, { make: 'Vespa', model: 'GTS' });
  const ride = await addRide(organiser, {
    stops: [{ lat: SEVILLA.lat + 0.3, lng: SEVILLA.lng, label: 'El Ronquillo' }],
  });
  await openApp(organiser, { path: `/ride/${ride.id}` });
  const riderPage = await openAppOnNewDevice(rider, { path: `/ride/${ride.id}` });
  const participantRow = page.getByRole('button', { name: 'Rocío Vega, Vespa GTS' });

  await riderPage.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(participantRow).toBeVisible();
  await expectAccessible(riderPage);

  await relaunchApp(riderPage, `/ride/${ride.id}`);
  await riderPage.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(participantRow).toBeHidden();
  await expect(riderPage.getByText('9 places left')).toBeVisible();
});

test('a non-discoverable participant is listed only after I join', async ({ page, openApp }) => {
  const ride = await addRide(await addRider());
  await addParticipation(ride, await addRider({ displayName: 'Inés Prado', discoverable: false }));
  await openApp(await addRider(), { path: `/ride/${ride.id}` });
  await expect(page.getByText('1 more rider, visible only to those who join.')).toBeVisible();
  await expect(page.getByText('Inés Prado')).toBeHidden();

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByText('Inés Prado')).toBeVisible();
});
