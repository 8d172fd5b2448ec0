import {
  addParticipation,
  addRide,
  addRider,
  addSampleData,
  captureScreen,
  captureVariants,
  db,
  expect,
  getPointNorthOf,
  relaunchApp,
  SEVILLA,
  test,
  waitUntilStored,
} from '../support/browser/index.js';

const STATUS_SCENARIOS = [
  { name: 'full', rideId: 'mijas-4', text: 'No places left' },
  { name: 'cancelled', rideId: 'genal-4', text: 'This ride was cancelled' },
  { name: 'finished', rideId: 'montes-past', text: 'This ride has finished.' },
  { name: 'organiser', rideId: 'zafarraya-7', text: 'Start ride' },
  { name: 'started', rideId: 'torcal-0', text: 'The ride has started' },
  { name: 'unknown', rideId: 'unknown', text: 'Ride not found' },
];

test('open and joined', async ({ page, openApp }) => {
  await openApp(await addSampleData(), { path: '/ride/montes-1' });
  await expect(page.getByText(/places left/)).toBeVisible();
  await captureVariants(page, 'rides/detail');

  await page.getByRole('button', { name: 'Expand the map' }).click();
  await captureScreen(page, 'rides/detail-map');
  await page.getByRole('button', { name: 'Close the map' }).click();

  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Change my motorcycle/ })).toBeVisible();
  await page.getByRole('button', { name: /^Lucía .*You/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureVariants(page, 'rides/detail-participants');
});

test('statuses', async ({ openAppOnNewDevice }) => {
  const lucia = await addSampleData({ hasRideDay: true });
  for (const { name, rideId, text } of STATUS_SCENARIOS) {
    const page = await openAppOnNewDevice(lucia, { path: `/ride/${rideId}` });
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    await captureScreen(page, `rides/detail-${name}`);
    await page.close();
  }
});

test('longest text', async ({ page, openApp }) => {
  const organiser = await addRider({ displayName: 'María del Pilar Fernández de Villavicenc' });
  const guide = await addRider({ displayName: 'Francisco Javier Rodríguez de la Borboll' });
  const label = 'Área de servicio de la carretera de la Sierra Norte, salida 8';
  const ride = await addRide(organiser, {
    title: 'Gran vuelta a la Sierra Norte con desayuno, comida y regreso',
    start: { ...SEVILLA, label },
    stops: [{ ...getPointNorthOf(SEVILLA, 60), label }],
    startLocality: 'Villanueva del Río y Minas',
    guideId: guide.id,
    guideName: guide.displayName,
    tags: ['curves', 'road', 'trips', 'morning'],
    pace: 'sporty',
    km: 2000,
    minutes: 4315,
    riderLimit: 50,
  });
  await addParticipation(ride, guide);
  await openApp(await addRider());
  await expect(page.getByText(ride.title)).toBeVisible();
  await captureVariants(page, 'rides/list-longest');

  await page.getByText(ride.title).click();
  await expect(page.getByText('48 places left')).toBeVisible();
  await captureVariants(page, 'rides/detail-longest');
});

test('a blocked organiser', async ({ page, openApp }) => {
  const [rider, organiser] = await Promise.all([addRider(), addRider()]);
  const ride = await addRide(organiser);
  await db
    .doc(`blocks/${organiser.id}_${rider.id}`)
    .set({ blockerId: organiser.id, blockedId: rider.id, createdAt: new Date() });
  await openApp(rider, { path: `/ride/${ride.id}` });
  await expect(page.getByText(/because of a block/)).toBeVisible();
  await captureScreen(page, 'rides/detail-blocked');
});

test('loading and offline with nothing cached', async ({ page, context, openApp }) => {
  await openApp(await addRider());
  await waitUntilStored(page, 'nearbyRides');
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await relaunchApp(page, '/ride/uncached');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'rides/detail-loading');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: 'Not saved on this phone yet' })).toBeVisible();
  await captureScreen(page, 'rides/detail-offline');
});
