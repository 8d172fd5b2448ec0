import { setRideMotorcycle } from '../../../functions/src/participation/setRideMotorcycle.js';
import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
} from '../../support/server/index.js';
import { readParticipation } from './participationState.js';

const dependencies = createDependencies();
let organiser;
let rider;
let classic;

beforeEach(async () => {
  organiser = await addRider();
  rider = await addRider();
  await addMotorcycle(rider, { model: 'Africa Twin' });
  classic = await addMotorcycle(rider, { model: 'T100' });
});

function setMotorcycle(ride, motorcycle) {
  const input = { rideId: ride.id, motorcycleId: motorcycle.id };
  return setRideMotorcycle(dependencies, createCaller(rider.id), input);
}

test('replaces the motorcycle of the participation', async () => {
  const ride = await addRide(organiser);
  await addParticipation(ride, rider);

  await setMotorcycle(ride, classic);

  expect((await readParticipation(ride, rider)).motorcycle.model).toBe('T100');
});

test("refuses another rider's motorcycle", async () => {
  const ride = await addRide(organiser);
  await addParticipation(ride, rider);

  await expect(setMotorcycle(ride, await addMotorcycle(organiser))).rejects.toMatchObject({
    details: { reason: 'motorcycle-not-found' },
  });
});

test('refuses a rider who has not joined', async () => {
  const ride = await addRide(organiser);

  await expect(setMotorcycle(ride, classic)).rejects.toMatchObject({
    details: { reason: 'not-joined' },
  });
});

test('refuses once the ride has started', async () => {
  const ride = await addRide(organiser, { status: 'started' });
  await addParticipation(ride, rider);

  await expect(setMotorcycle(ride, classic)).rejects.toMatchObject({
    details: { reason: 'motorcycle-locked' },
  });
});
