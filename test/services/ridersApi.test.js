import { getNameQueryWords } from '@rafaga/domain';
import { createClient } from '../../src/services/firebase/client.js';
import { createNearbyApi } from '../../src/services/firebase/nearbyApi.js';
import { createProfileApi } from '../../src/services/firebase/profileApi.js';
import { createRidersApi } from '../../src/services/firebase/ridersApi.js';
import { createSignedInSdk } from '../support/server/client.js';
import {
  addMotorcycle,
  addRider,
  clearEmulators,
  db,
  NOW,
  SEVILLA,
} from '../support/server/index.js';

let viewer;
let client;
let api;

beforeEach(async () => {
  await clearEmulators();
  viewer = await addRider();
  client = createClient(await createSignedInSdk(viewer.id));
  api = createRidersApi(client);
});

async function searchNames(text) {
  const { riders } = await createNearbyApi(client).fetchRiderPage({
    origin: SEVILLA,
    radiusKm: null,
    nameWords: getNameQueryWords(text),
    cursor: null,
  });
  return riders.map(({ displayName }) => displayName);
}

function addFollower(follower) {
  const follow = { followerId: follower.id, followeeId: viewer.id, createdAt: new Date(NOW) };
  return db.doc(`follows/${follower.id}_${viewer.id}`).set(follow);
}

function addCoRider(rider, sharedRideCount) {
  const coRider = { profileId: rider.id, sharedRideCount };
  return db.doc(`profiles/${viewer.id}/coRiders/${rider.id}`).set(coRider);
}

test.each(['jose', 'ANGEL', 'munoz jose'])('the query %j finds José Ángel Muñoz', async (text) => {
  await addRider({ displayName: 'José Ángel Muñoz' });

  expect(await searchNames(text)).toEqual(['José Ángel Muñoz']);
});

test('turning discoverable off removes a rider from search, with no trigger', async () => {
  const rider = await addRider({ displayName: 'Nuria Campos' });
  const profileApi = createProfileApi(createClient(await createSignedInSdk(rider.id)));
  expect(await searchNames('nuria')).toEqual(['Nuria Campos']);

  await profileApi.saveProfile(rider.id, { discoverable: false });

  expect(await searchNames('nuria')).toEqual([]);
});

test('a discoverable profile comes with its garage and availability', async () => {
  const rider = await addRider();
  const motorcycle = await addMotorcycle(rider);
  await db.doc(`profiles/${rider.id}/availability/5_morning`).set({ weekday: 5, slot: 'morning' });

  expect(await api.fetchRiderProfile({ profileId: rider.id })).toEqual({
    profile: rider,
    motorcycles: [motorcycle],
    availabilityKeys: ['5_morning'],
  });
});

test('a non-discoverable profile is null', async () => {
  const rider = await addRider({ discoverable: false });

  expect(await api.fetchRiderProfile({ profileId: rider.id })).toBeNull();
});

test('a deleted profile is null', async () => {
  expect(await api.fetchRiderProfile({ profileId: 'deleted' })).toBeNull();
});

test('co-riders omit a non-discoverable rider', async () => {
  const visibleRider = await addRider();
  await addCoRider(visibleRider, 2);
  await addCoRider(await addRider({ discoverable: false }), 5);

  expect(await api.fetchCoRiders(viewer.id)).toMatchObject([
    { id: visibleRider.id, sharedRideCount: 2 },
  ]);
});

test('follower pages hold each follower once when their times are equal', async () => {
  const followers = await Promise.all(Array.from({ length: 21 }, () => addRider()));
  await Promise.all(followers.map(addFollower));

  const firstPage = await api.fetchFollowPage(viewer.id, { kind: 'followers', cursor: null });
  const secondPage = await api.fetchFollowPage(viewer.id, {
    kind: 'followers',
    cursor: firstPage.nextCursor,
  });

  const listedIds = [...firstPage.riders, ...secondPage.riders].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(followers.map(({ id }) => id).sort());
});

test('following twice counts once', async () => {
  const follow = { followerId: viewer.id, followeeId: (await addRider()).id };
  await api.followRider(follow);
  await api.followRider(follow);

  expect(await api.fetchFollowCounts(viewer.id)).toEqual({ followers: 0, following: 1 });
});

test('a blocked rider cannot be followed', async () => {
  const rider = await addRider();
  await api.blockRider({
    blockerId: viewer.id,
    blockedId: rider.id,
    blockedName: rider.displayName,
  });

  await expect(
    api.followRider({ followerId: viewer.id, followeeId: rider.id }),
  ).rejects.toMatchObject({
    reason: 'permission-denied',
  });
});
