import { DAY_MS } from '@rafaga/domain';
import { addPointsEvent } from '../../functions/src/ride-day/pointsEvents.js';
import { createClient } from '../../src/services/firebase/client.js';
import { createRideDayApi } from '../../src/services/firebase/rideDayApi.js';
import { buildRide } from '../support/records.js';
import { createSignedInSdk } from '../support/server/client.js';
import { addRide, addRider, db, NOW, QR_SECRET } from '../support/server/index.js';

/** Returns the API of `rider`, and `getReadCount()`, the documents that its queries have read. */
async function createCountingApi(rider) {
  const client = createClient(await createSignedInSdk(rider.id));
  let readCount = 0;
  async function readRecords(query) {
    const records = await client.readRecords(query);
    readCount += records.length;
    return records;
  }
  return { api: createRideDayApi({ ...client, readRecords }), getReadCount: () => readCount };
}

/** Adds a rider with one check-in a day. `Ride 0` is the latest. */
async function addRiderWithHistory(rideCount) {
  const rider = await addRider();
  const batch = db.batch();
  for (let index = 0; index < rideCount; index += 1) {
    const { id: rideId, ...ride } = buildRide({
      id: `${rider.id}-${index}`,
      title: `Ride ${index}`,
    });
    const event = { rideId, profileId: rider.id, at: new Date(NOW - index * DAY_MS) };
    batch.set(db.doc(`rides/${rideId}`), ride);
    addPointsEvent(db, batch, { ...event, kind: 'checkin', amount: 10 });
    addPointsEvent(db, batch, { ...event, kind: 'km', amount: ride.km });
  }
  await batch.commit();
  return rider;
}

test('the organiser fetches the whole check-in code', async () => {
  const organiser = await addRider();
  const ride = await addRide(organiser);
  const { api } = await createCountingApi(organiser);
  expect(await api.fetchCheckInCode(ride.id)).toBe(`ride:${ride.id}:${QR_SECRET}`);
});

test('a guide who has not joined receives only the current rides that they guide', async () => {
  const [organiser, guide] = await Promise.all([addRider(), addRider()]);
  const ride = await addRide(organiser, { guideId: guide.id });
  await addRide(organiser, { guideId: guide.id, status: 'finished' });
  await addRide(organiser);
  const { api } = await createCountingApi(guide);

  const rides = await new Promise((resolve, reject) => {
    const unsubscribe = api.subscribeToGuidedRides(
      guide.id,
      (guidedRides) => {
        unsubscribe();
        resolve(guidedRides);
      },
      reject,
    );
  });

  expect(rides).toMatchObject([{ id: ride.id }]);
});

test('history pages hold each ride once, latest first', async () => {
  const rider = await addRiderWithHistory(3);
  const { api } = await createCountingApi(rider);

  const firstPage = await api.fetchHistoryPage(rider.id, { pageSize: 2, cursor: null });
  const secondPage = await api.fetchHistoryPage(rider.id, {
    pageSize: 2,
    cursor: firstPage.nextCursor,
  });

  expect(firstPage.rides).toMatchObject([{ title: 'Ride 0' }, { title: 'Ride 1' }]);
  expect(secondPage).toMatchObject({ rides: [{ title: 'Ride 2' }], nextCursor: null });
});

test('the history of a new rider is empty', async () => {
  const rider = await addRider();
  const { api } = await createCountingApi(rider);
  expect(await api.fetchHistoryPage(rider.id, { pageSize: 3, cursor: null })).toEqual({
    rides: [],
    nextCursor: null,
  });
});

test.each([50, 500])('3 history rows cost 6 reads for a rider with %d rides', async (rideCount) => {
  const rider = await addRiderWithHistory(rideCount);
  const { api, getReadCount } = await createCountingApi(rider);
  await api.fetchHistoryPage(rider.id, { pageSize: 3, cursor: null });
  expect(getReadCount()).toBe(6);
});
