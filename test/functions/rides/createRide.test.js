import { DAY_MS } from '@rafaga/domain';
import { createRide } from '../../../functions/src/rides/createRide.js';
import {
  addMotorcycle,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  NOW,
} from '../../support/server/index.js';
import { buildRefusal, buildRideInput, readRide, readRideCollection } from './rideTestHelpers.js';

let dependencies;
let organiser;

const publishRide = (input) => createRide(dependencies, createCaller(organiser.id), input);

async function publishRides(rideCount) {
  for (let index = 0; index < rideCount; index += 1) await publishRide(buildRideInput());
}

beforeEach(async () => {
  dependencies = createDependencies();
  organiser = await addRider({ displayName: 'Paco Ruiz' });
});

test('stores a scheduled ride with the fields that its start point implies', async () => {
  const input = buildRideInput();
  await publishRide(input);

  expect(await readRide(input.rideId)).toMatchObject({
    organiserId: organiser.id,
    organiserName: 'Paco Ruiz',
    status: 'scheduled',
    startsAt: input.startsAt,
    startLabel: 'Gasolinera de Triana',
    startLocality: 'Sevilla',
    region: 'Andalucía',
    timeZone: 'Europe/Madrid',
    geohash3: 'eye',
  });
});

test('joins the organiser with their main motorcycle', async () => {
  const motorcycle = await addMotorcycle(organiser);
  const { ride, participation } = await publishRide(buildRideInput());

  expect(ride.participantCount).toBe(1);
  expect(participation).toMatchObject({
    profileId: organiser.id,
    motorcycle: { id: motorcycle.id },
  });
});

test('numbers the stops in their order', async () => {
  const stops = [
    { lat: 37.6, lng: -5.8, label: 'Cantillana' },
    { lat: 37.93, lng: -5.76, label: 'Cazalla' },
  ];
  const { ride } = await publishRide(buildRideInput({ stops }));

  expect(await readRideCollection(ride.id, 'stops')).toMatchObject([
    { order: 1, label: 'Cantillana' },
    { order: 2, label: 'Cazalla' },
  ]);
});

test('keeps the QR secret out of the ride document', async () => {
  const { ride } = await publishRide(buildRideInput());
  const [{ qrSecret }] = await readRideCollection(ride.id, 'private');

  expect(qrSecret).toMatch(/^[0-9a-f]{32}$/);
  expect(JSON.stringify(ride)).not.toContain(qrSecret);
});

test('gives a ride in Tenerife the Canary time zone', async () => {
  const start = { lat: 28.4636, lng: -16.2518, label: 'Santa Cruz' };
  const { ride } = await publishRide(buildRideInput({ start }));

  expect(ride.timeZone).toBe('Atlantic/Canary');
});

test.each([
  ['start-in-past', NOW],
  ['start-too-late', NOW + 90 * DAY_MS + 1],
])('refuses with %s', async (reason, startsAt) => {
  await expect(publishRide(buildRideInput({ startsAt }))).rejects.toMatchObject(
    buildRefusal(reason),
  );
});

test('answers a replay with the same ride, even after its start time', async () => {
  const input = buildRideInput();
  const firstResult = await publishRide(input);
  dependencies.setNow(input.startsAt + 1);

  expect(await publishRide(input)).toEqual(firstResult);
});

test('creates one ride from two concurrent requests', async () => {
  const input = buildRideInput();
  const [firstResult, secondResult] = await Promise.all([publishRide(input), publishRide(input)]);

  expect(secondResult).toEqual(firstResult);
});

test("refuses the id of another organiser's ride", async () => {
  const ride = await addRide(await addRider());

  await expect(publishRide(buildRideInput({ rideId: ride.id }))).rejects.toMatchObject(
    buildRefusal('not-organiser'),
  );
});

test('refuses the 21st ride in 24 hours', async () => {
  await publishRides(20);

  await expect(publishRide(buildRideInput())).rejects.toMatchObject(
    buildRefusal('daily-ride-limit'),
  );
});

test('accepts another ride 24 hours after the 20th', async () => {
  await publishRides(20);
  dependencies.setNow(NOW + DAY_MS);

  await expect(publishRide(buildRideInput())).resolves.toHaveProperty('ride.status', 'scheduled');
});
