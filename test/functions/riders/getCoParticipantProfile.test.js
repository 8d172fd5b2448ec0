import { getCoParticipantProfile } from '../../../functions/src/riders/getCoParticipantProfile.js';
import {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
} from '../../support/server/index.js';

const PRIVATE_REFUSAL = { details: { reason: 'profile-private' } };

let organiser;
let guide;
let hiddenRider;
let ride;

beforeEach(async () => {
  organiser = await addRider();
  guide = await addRider({ discoverable: false });
  hiddenRider = await addRider({ displayName: 'Nuria Campos', discoverable: false });
  ride = await addRide(organiser, { guideId: guide.id, guideName: guide.displayName });
  await addParticipation(ride, hiddenRider);
});

function requestProfile(caller, rider) {
  const input = { rideId: ride.id, profileId: rider.id };
  return getCoParticipantProfile(createDependencies(), createCaller(caller.id), input);
}

test('a participant gets the profile, garage and availability of a non-discoverable one', async () => {
  await addMotorcycle(hiddenRider, { model: 'Ténéré 700' });
  await db
    .doc(`profiles/${hiddenRider.id}/availability/5_morning`)
    .set({ weekday: 5, slot: 'morning' });

  expect(await requestProfile(organiser, hiddenRider)).toMatchObject({
    profile: { id: hiddenRider.id, displayName: 'Nuria Campos' },
    motorcycles: [{ model: 'Ténéré 700' }],
    availabilityKeys: ['5_morning'],
  });
});

test('the response has no coordinates or geohash', async () => {
  expect(JSON.stringify(await requestProfile(organiser, hiddenRider))).not.toMatch(
    /lat"|lng"|geohash/i,
  );
});

test('a guide who has not joined gets the profile of a participant', async () => {
  expect((await requestProfile(guide, hiddenRider)).profile.id).toBe(hiddenRider.id);
});

test('a participant gets the profile of a guide who has not joined', async () => {
  expect((await requestProfile(hiddenRider, guide)).profile.id).toBe(guide.id);
});

test('refuses a caller who is not on the ride', async () => {
  await expect(requestProfile(await addRider(), hiddenRider)).rejects.toMatchObject(
    PRIVATE_REFUSAL,
  );
});

test('refuses the profile of a rider who is not on the ride', async () => {
  const otherRider = await addRider({ discoverable: false });

  await expect(requestProfile(organiser, otherRider)).rejects.toMatchObject(PRIVATE_REFUSAL);
});

test('refuses a co-participant whom the rider has blocked', async () => {
  await db.doc(`blocks/${hiddenRider.id}_${organiser.id}`).set({});

  await expect(requestProfile(organiser, hiddenRider)).rejects.toMatchObject(PRIVATE_REFUSAL);
});
