import {
  addGarage,
  AFRICA_TWIN,
  BONNEVILLE,
  buildCollection,
  fillMotorcycleForm,
  getMotorcycleCard,
  openMe,
  pressButton,
  VESPA,
} from '../support/browser/garage.js';
import {
  addParticipation,
  addRide,
  addRider,
  captureScreen,
  captureVariants,
  expect,
  test,
} from '../support/browser/index.js';

test('garage of three and its form', async ({ page, openApp }) => {
  const rider = await addRider();
  await addGarage(rider, [AFRICA_TWIN, BONNEVILLE, VESPA]);
  await openApp(rider);
  await openMe(page);

  await pressButton(page, 'My garage · 3');
  await expect(page.getByRole('heading', { name: 'My garage · 3' })).toBeVisible();
  await captureVariants(page, 'garage/list');

  await getMotorcycleCard(page, 'Honda Africa Twin').click();
  await expect(page.getByRole('heading', { name: 'Edit motorcycle' })).toBeVisible();
  await captureVariants(page, 'garage/form');

  await pressButton(page, 'Delete');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'garage/form-delete');
});

test('empty garage and the first motorcycle', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await openMe(page);
  await pressButton(page, 'My garage');
  await expect(page.getByRole('heading', { name: 'My garage' })).toBeVisible();
  await captureScreen(page, 'garage/list-empty');

  await pressButton(page, 'Add motorcycle');
  await expect(page.getByRole('heading', { name: 'Add motorcycle' })).toBeVisible();
  await captureScreen(page, 'garage/form-new');

  await page.getByRole('textbox', { name: 'Displacement' }).fill('1.2.00');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter the make')).toBeVisible();
  await captureScreen(page, 'garage/form-invalid');

  await fillMotorcycleForm(page, AFRICA_TWIN);
  await page.getByRole('switch', { name: 'Electric' }).click();
  await context.setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'garage/form-offline');
});

test('garage of 200 with the longest names', async ({ page, openApp }) => {
  const rider = await addRider();
  const longestNames = {
    make: 'Construcciones Mecánicas Hispano-Suiza 1',
    model: 'Gran Turismo Edición Aniversario Especia',
  };
  await addGarage(rider, [
    AFRICA_TWIN,
    { ...BONNEVILLE, ...longestNames },
    ...buildCollection(198),
  ]);
  await openApp(rider);
  await openMe(page);

  await pressButton(page, 'My garage · 200');
  await expect(page.getByRole('heading', { name: 'My garage · 200' })).toBeVisible();
  await captureVariants(page, 'garage/list-large');

  await page.getByRole('textbox', { name: 'Search by make or model' }).fill('bultaco');
  await expect(page.getByText('No motorcycle matches')).toBeVisible();
  await captureScreen(page, 'garage/list-no-match');
});

test("the motorcycle on a ride, and another rider's garage", async ({ page, openApp }) => {
  const [lucia, marcos] = await Promise.all([
    addRider(),
    addRider({ displayName: 'Marcos Vidal' }),
  ]);
  await addGarage(lucia, [AFRICA_TWIN, BONNEVILLE, VESPA]);
  await addGarage(marcos, [BONNEVILLE, VESPA]);
  const ride = await addRide(marcos);
  await addParticipation(ride, lucia);
  await openApp(lucia, { path: `/ride/${ride.id}` });

  await page.getByRole('button', { name: /^Change my motorcycle/ }).click();
  await expect(page.getByRole('button', { name: 'Add motorcycle' })).toBeInViewport({ ratio: 1 });
  await captureVariants(page, 'garage/ride-sheet');
  await pressButton(page, 'Close');

  await page
    .getByRole('button', { name: /^Marcos Vidal/ })
    .last()
    .click();
  await page.getByRole('button', { name: /^Triumph T100,/ }).click();
  await expect(page.getByRole('heading', { name: "Marcos Vidal's garage" })).toBeVisible();
  await captureScreen(page, 'garage/list-other-rider');
});
