import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { removeParticipant } from '../../../functions/src/rides/removeParticipant.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
} from '../../support/server/index.js';
import { buildRefusal, readNotificationKinds, readRideCollection } from './rideTestHelpers.js';

let organiser;
let participant;
let ride;

function removeRider(rider, caller = organiser) {
  return removeParticipant(createDependencies(), createCaller(caller.id), {
    rideId: ride.id,
    profileId: rider.id,
  });
}

async function addRideWithParticipant(fields) {
  ride = await addRide(organiser, fields);
  await addParticipation(ride, participant);
}

beforeEach(async () => {
  [organiser, participant] = await Promise.all([addRider(), addRider()]);
  await addRideWithParticipant();
});

test('deletes the participation and frees its place', async () => {
  const result = await removeRider(participant);

  expect(result.ride.participantCount).toBe(1);
  expect(await readRideCollection(ride.id, 'participations')).toMatchObject([{ id: organiser.id }]);
});

test('notifies the removed rider', async () => {
  await removeRider(participant);

  expect(await readNotificationKinds(participant)).toEqual(['participant-removed']);
});

test('keeps the removed rider from rejoining', async () => {
  await removeRider(participant);

  await expect(
    joinRide(createDependencies(), createCaller(participant.id), { rideId: ride.id }),
  ).rejects.toMatchObject(buildRefusal('removed-from-ride'));
});

test('counts a replayed removal once', async () => {
  await removeRider(participant);

  await expect(removeRider(participant)).resolves.toHaveProperty('ride.participantCount', 1);
});

test("clears the removed rider's guide role", async () => {
  await addRideWithParticipant({ guideId: participant.id, guideName: participant.displayName });
  const result = await removeRider(participant);

  expect(result.ride).toMatchObject({ guideId: null, guideName: null });
});

test('refuses a caller who is not the organiser', async () => {
  await expect(removeRider(participant, await addRider())).rejects.toMatchObject(
    buildRefusal('not-organiser'),
  );
});

test('refuses to remove the organiser', async () => {
  await expect(removeRider(organiser)).rejects.toMatchObject(
    buildRefusal('organiser-cannot-leave'),
  );
});

test('refuses once the ride has started', async () => {
  await addRideWithParticipant({ status: 'started' });

  await expect(removeRider(participant)).rejects.toMatchObject(buildRefusal('ride-not-editable'));
});
