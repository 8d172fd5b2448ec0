import { toRecord } from '@rafaga/domain';
import { doc, getDoc } from 'firebase/firestore';
import { syncProfile } from '../../../functions/src/profiles/syncProfile.js';
import { createSignedInSdk } from '../../support/server/client.js';
import { addRider, createDependencies, db, getPointNorthOf } from '../../support/server/index.js';

const GARAGE_POINT = { lat: 36.7153, lng: -4.4214 };

async function addRiderWithGarage(garagePoint) {
  const rider = await addRider();
  await db.doc(`profiles/${rider.id}/private/garage`).set(garagePoint);
  await syncProfile(createDependencies(), rider.id);
  return rider;
}

test('two garages 300 m apart in one cell look identical to a third rider', async () => {
  const neighbours = await Promise.all(
    [GARAGE_POINT, getPointNorthOf(GARAGE_POINT, 0.3)].map(addRiderWithGarage),
  );
  const reader = await createSignedInSdk((await addRider()).id);

  const [first, second] = await Promise.all(
    neighbours.map(({ id }) => getDoc(doc(reader.db, 'profiles', id)).then(toRecord)),
  );

  expect(first).toEqual({ ...second, id: first.id });
  expect(first.garageLat).toBeCloseTo(GARAGE_POINT.lat, 1);
});
