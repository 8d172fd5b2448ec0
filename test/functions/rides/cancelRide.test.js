import { cancelRide } from '../../../functions/src/rides/cancelRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  NOW,
} from '../../support/server/index.js';
import { buildRefusal, readNotificationKinds } from './rideTestHelpers.js';

let organiser;
let participant;
let guide;
let ride;

const cancelAs = (rider, rideId = ride.id) =>
  cancelRide(createDependencies(), createCaller(rider.id), { rideId });

beforeEach(async () => {
  [organiser, participant, guide] = await Promise.all([addRider(), addRider(), addRider()]);
  ride = await addRide(organiser, { guideId: guide.id, guideName: guide.displayName });
  await addParticipation(ride, participant);
});

test('marks the ride as cancelled by its organiser', async () => {
  const result = await cancelAs(organiser);

  expect(result.ride).toMatchObject({
    status: 'cancelled',
    cancelReason: 'organiser',
    cancelledAt: NOW,
  });
});

test('notifies the participants and a guide who has not joined', async () => {
  await cancelAs(organiser);

  expect(await Promise.all([participant, guide, organiser].map(readNotificationKinds))).toEqual([
    ['ride-cancelled'],
    ['ride-cancelled'],
    [],
  ]);
});

test('notifies once when the request is replayed', async () => {
  await cancelAs(organiser);
  await cancelAs(organiser);

  expect(await readNotificationKinds(participant)).toHaveLength(1);
});

test('refuses a participant', async () => {
  await expect(cancelAs(participant)).rejects.toMatchObject(buildRefusal('not-organiser'));
});

test('refuses the guide', async () => {
  await expect(cancelAs(guide)).rejects.toMatchObject(buildRefusal('not-organiser'));
});

test('refuses a ride that has started', async () => {
  const startedRide = await addRide(organiser, { status: 'started', startedAt: NOW });

  await expect(cancelAs(organiser, startedRide.id)).rejects.toMatchObject(
    buildRefusal('ride-not-editable'),
  );
});

test('refuses an unknown ride', async () => {
  await expect(cancelAs(organiser, 'unknown')).rejects.toMatchObject(
    buildRefusal('ride-not-found'),
  );
});
