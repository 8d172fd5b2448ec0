import {
  addGarage,
  AFRICA_TWIN,
  BONNEVILLE,
  buildCollection,
  fillMotorcycleForm,
  getMotorcycleCard,
  openMe,
  pressButton,
} from '../support/browser/garage.js';
import {
  addParticipation,
  addRide,
  addRider,
  db,
  expect,
  expectAccessible,
  relaunchApp,
  test,
} from '../support/browser/index.js';

const COMMIT_URL = '**/documents:commit*';

async function addThroughForm(page, motorcycle) {
  await pressButton(page, 'Add motorcycle');
  await fillMotorcycleForm(page, motorcycle);
  await pressButton(page, 'Save');
  await expect(getMotorcycleCard(page, `${motorcycle.make} ${motorcycle.model}`)).toBeVisible();
}

async function deleteThroughForm(page, name) {
  await getMotorcycleCard(page, name).click();
  await pressButton(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

async function openNewForm({ page, openApp }) {
  const rider = await addRider();
  await openApp(rider);
  await openMe(page);
  await pressButton(page, 'Add motorcycle');
  await fillMotorcycleForm(page, AFRICA_TWIN);
  return rider;
}

async function countMotorcycles(rider) {
  return (await db.collection(`profiles/${rider.id}/motorcycles`).get()).size;
}

test('acceptance 02: adding two motorcycles and deleting one leaves exactly one', async ({
  page,
  openApp,
}) => {
  await openApp(await addRider());
  await openMe(page);
  await addThroughForm(page, AFRICA_TWIN);
  await addThroughForm(page, BONNEVILLE);

  await deleteThroughForm(page, 'Honda Africa Twin');

  await expect(page.getByRole('button', { name: 'My garage · 1' })).toBeVisible();
  await expect(getMotorcycleCard(page, 'Triumph T100')).toHaveAccessibleName(/Main$/);
  await expect(getMotorcycleCard(page, 'Honda Africa Twin')).toHaveCount(0);
});

test('another rider sees the motorcycle that I add, edit and make main', async ({
  page,
  openApp,
  openAppOnNewDevice,
}) => {
  const [lucia, marcos] = await Promise.all([
    addRider(),
    addRider({ displayName: 'Marcos Vidal' }),
  ]);
  await addGarage(lucia, [BONNEVILLE]);
  const ride = await addRide(marcos);
  await openApp(lucia);
  await openMe(page);
  await addThroughForm(page, AFRICA_TWIN);
  await pressButton(page, 'My garage · 2');
  await pressButton(page, 'Make main: Honda Africa Twin');
  await expect(getMotorcycleCard(page, 'Honda Africa Twin')).toHaveAccessibleName(/Main$/);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Rides' }).click();
  await page.getByRole('button', { name: /^Join\b/ }).click();

  const marcosPage = await openAppOnNewDevice(marcos, { path: `/ride/${ride.id}` });
  const luciaRow = marcosPage.getByRole('button', { name: /^Lucía Romero/ });
  await expect(luciaRow).toHaveAccessibleName(/Honda Africa Twin/);

  await openMe(page);
  await getMotorcycleCard(page, 'Honda Africa Twin').click();
  await page.getByRole('textbox', { name: 'Model' }).fill('Transalp');
  await pressButton(page, 'Save');
  await expect(luciaRow).toHaveAccessibleName(/Honda Transalp/);
});

test('I bring another motorcycle on one ride', async ({ page, openApp }) => {
  const [lucia, marcos] = await Promise.all([
    addRider(),
    addRider({ displayName: 'Marcos Vidal' }),
  ]);
  await addGarage(lucia, [AFRICA_TWIN, BONNEVILLE]);
  const ride = await addRide(marcos);
  await addParticipation(ride, lucia);
  await openApp(lucia, { path: `/ride/${ride.id}` });
  const myMotorcycleRow = page.getByRole('button', { name: /^Change my motorcycle/ });

  await myMotorcycleRow.click();
  await page.getByRole('radio', { name: /^Triumph T100/ }).click();

  await expect(myMotorcycleRow).toHaveAccessibleName(/Triumph T100/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('an offline save keeps the form, says why, and succeeds once online', async ({
  page,
  context,
  openApp,
}) => {
  await openNewForm({ page, openApp });
  await context.setOffline(true);

  await pressButton(page, 'Save');
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Model' })).toHaveValue('Africa Twin');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await pressButton(page, 'Save');
  await expect(getMotorcycleCard(page, 'Honda Africa Twin')).toBeVisible();
});

test('saving again after a lost response adds one motorcycle', async ({ page, openApp }) => {
  const rider = await openNewForm({ page, openApp });
  await page.route(COMMIT_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Save');
  await expect(page.getByText(/^No connection/)).toBeVisible();

  await page.unroute(COMMIT_URL);
  await pressButton(page, 'Save');

  await expect(getMotorcycleCard(page, 'Honda Africa Twin')).toBeVisible();
  expect(await countMotorcycles(rider)).toBe(1);
});

test('a garage of 200 draws only nearby cards and finds the last by search', async ({
  page,
  openApp,
}) => {
  const rider = await addRider();
  await addGarage(rider, buildCollection(200));
  await openApp(rider);
  const cards = page.getByRole('button', { name: /^Derbi/ });

  await openMe(page);
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(20);

  await pressButton(page, 'My garage · 200');
  await expect(
    page.getByRole('button', { name: 'Make main: Derbi No. 2', exact: true }),
  ).toBeVisible();
  expect(await cards.count()).toBeLessThan(20);

  await page.getByRole('textbox', { name: 'Search by make or model' }).fill('200');
  await expect(getMotorcycleCard(page, 'Derbi No. 200')).toBeVisible();
});

test('the garage is still there after an offline restart', async ({ page, context, openApp }) => {
  const rider = await addRider();
  await addGarage(rider, [AFRICA_TWIN]);
  await openApp(rider);
  await openMe(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some(
      (value) => value.includes('myGarage') && value.includes('organisedRides'),
    ),
  );

  await context.setOffline(true);
  await relaunchApp(page);
  await openMe(page);

  await expect(getMotorcycleCard(page, 'Honda Africa Twin')).toBeVisible();
});
