import { DAY_MS, toMotorcycleCopy } from '@rafaga/domain';
import { syncRideMotorcycles } from '../../../functions/src/profiles/syncRideMotorcycles.js';
import {
  addMotorcycle,
  addRide,
  addRider,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';

const dependencies = createDependencies();
let rider;

beforeEach(async () => {
  rider = await addRider();
});

function getMotorcycleRef(motorcycle) {
  return db.doc(`profiles/${rider.id}/motorcycles/${motorcycle.id}`);
}

function addRideWith(motorcycle, fields) {
  return addRide({ ...rider, primaryMotorcycle: toMotorcycleCopy(motorcycle) }, fields);
}

async function syncAndReadMotorcycle(ride) {
  await syncRideMotorcycles(dependencies, rider.id);
  const snapshot = await db.doc(`rides/${ride.id}/participations/${rider.id}`).get();
  return snapshot.get('motorcycle');
}

test('an edit reaches an upcoming ride', async () => {
  const motorcycle = await addMotorcycle(rider);
  const ride = await addRideWith(motorcycle);
  await getMotorcycleRef(motorcycle).update({ model: 'MT-09', cc: 890 });

  expect(await syncAndReadMotorcycle(ride)).toMatchObject({ model: 'MT-09', cc: 890 });
});

test('a past ride keeps the motorcycle that was ridden', async () => {
  const motorcycle = await addMotorcycle(rider);
  const ride = await addRideWith(motorcycle, { status: 'finished', startsAt: NOW - DAY_MS });
  await getMotorcycleRef(motorcycle).delete();

  expect(await syncAndReadMotorcycle(ride)).toEqual(toMotorcycleCopy(motorcycle));
});

test('a ride keeps a chosen motorcycle that is not the primary one', async () => {
  await addMotorcycle(rider);
  const chosenMotorcycle = await addMotorcycle(rider, { model: 'Ténéré' });
  const ride = await addRideWith(chosenMotorcycle);

  expect((await syncAndReadMotorcycle(ride)).id).toBe(chosenMotorcycle.id);
});

test('a deleted motorcycle is replaced by the primary one', async () => {
  const primaryMotorcycle = await addMotorcycle(rider);
  const deletedMotorcycle = await addMotorcycle(rider);
  const ride = await addRideWith(deletedMotorcycle);
  await getMotorcycleRef(deletedMotorcycle).delete();

  expect((await syncAndReadMotorcycle(ride)).id).toBe(primaryMotorcycle.id);
});

test('deleting the only motorcycle leaves the ride with none', async () => {
  const motorcycle = await addMotorcycle(rider);
  const ride = await addRideWith(motorcycle);
  await getMotorcycleRef(motorcycle).delete();

  expect(await syncAndReadMotorcycle(ride)).toBeNull();
});

test('a ride joined with an empty garage takes the first motorcycle added', async () => {
  const ride = await addRideWith(null);
  const motorcycle = await addMotorcycle(rider);

  expect((await syncAndReadMotorcycle(ride)).id).toBe(motorcycle.id);
});
