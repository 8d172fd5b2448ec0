import { HOUR_MS } from '@rafaga/domain';
import { joinRide } from '../../../functions/src/participation/joinRide.js';
import { updateRide } from '../../../functions/src/rides/updateRide.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  getPointNorthOf,
  NOW,
  SEVILLA,
} from '../../support/server/index.js';
import {
  buildRefusal,
  buildRideInput,
  readNotificationKinds,
  readRide,
  readRideCollection,
} from './rideTestHelpers.js';

const STOPS = [
  { lat: 37.6, lng: -5.8, label: 'Cantillana' },
  { lat: 37.93, lng: -5.76, label: 'Cazalla' },
];

let dependencies;
let organiser;
let participant;
let ride;

function editRide(fields, editor = organiser) {
  return updateRide(
    dependencies,
    createCaller(editor.id),
    buildRideInput({ rideId: ride.id, ...fields }),
  );
}

beforeEach(async () => {
  dependencies = createDependencies();
  [organiser, participant] = await Promise.all([addRider(), addRider()]);
  ride = await addRide(organiser, { stops: STOPS });
  await addParticipation(ride, participant);
});

test('replaces the editable fields and keeps the participants', async () => {
  const result = await editRide({ title: 'Cazalla and back', pace: 'relaxed' });

  expect(result.ride).toMatchObject({
    title: 'Cazalla and back',
    pace: 'relaxed',
    participantCount: 2,
  });
});

test('deletes the stops that the new route lacks', async () => {
  await editRide({ stops: [STOPS[1]] });

  expect(await readRideCollection(ride.id, 'stops')).toMatchObject([
    { order: 1, label: 'Cazalla' },
  ]);
});

test('notifies participants, but not the organiser, of a new time', async () => {
  await editRide({ startsAt: ride.startsAt + HOUR_MS });

  expect(await readNotificationKinds(participant)).toEqual(['ride-time-changed']);
  expect(await readNotificationKinds(organiser)).toEqual([]);
});

test('copies a new time to every participation', async () => {
  const startsAt = ride.startsAt + HOUR_MS;
  await editRide({ startsAt });

  expect(await readRideCollection(ride.id, 'participations')).toMatchObject([
    { rideStartsAt: startsAt },
    { rideStartsAt: startsAt },
  ]);
});

test('notifies participants of a new start point', async () => {
  await editRide({ start: { ...getPointNorthOf(SEVILLA, 5), label: 'La Algaba' } });

  expect(await readNotificationKinds(participant)).toEqual(['ride-start-point-changed']);
});

test('notifies nobody of a new title or start label', async () => {
  await editRide({ title: 'Cazalla and back', start: { ...SEVILLA, label: 'Plaza Nueva' } });

  expect(await readNotificationKinds(participant)).toEqual([]);
});

test('notifies once when an edit is replayed', async () => {
  await editRide({ startsAt: ride.startsAt + HOUR_MS });
  await editRide({ startsAt: ride.startsAt + HOUR_MS });

  expect(await readNotificationKinds(participant)).toHaveLength(1);
});

test('refuses a rider who is not the organiser', async () => {
  await expect(editRide({}, participant)).rejects.toMatchObject(buildRefusal('not-organiser'));
});

test.each(['started', 'finished', 'cancelled'])('refuses a %s ride', async (status) => {
  ride = await addRide(organiser, { status });

  await expect(editRide({})).rejects.toMatchObject(buildRefusal('ride-not-editable'));
});

test('refuses a new time in the past', async () => {
  await expect(editRide({ startsAt: NOW - 1 })).rejects.toMatchObject(
    buildRefusal('start-in-past'),
  );
});

test('edits a ride that is running late when its time is unchanged', async () => {
  dependencies.setNow(ride.startsAt + HOUR_MS);

  await expect(editRide({ notes: 'On our way' })).resolves.toHaveProperty(
    'ride.notes',
    'On our way',
  );
});

test('refuses a limit below the joined count', async () => {
  await addParticipation(ride, await addRider());

  await expect(editRide({ riderLimit: 2 })).rejects.toMatchObject({
    details: { reason: 'limit-below-joined', participantCount: 3 },
  });
});

test.each([3, 5, 8])(
  'never overbooks when the limit drops to %d during 12 joins',
  async (riderLimit) => {
    const riders = await Promise.all(Array.from({ length: 12 }, () => addRider()));
    const sendJoin = (rider) => joinRide(dependencies, createCaller(rider.id), { rideId: ride.id });

    const outcomes = await Promise.allSettled([
      ...riders.slice(0, 6).map(sendJoin),
      editRide({ riderLimit }),
      ...riders.slice(6).map(sendJoin),
    ]);

    const storedRide = await readRide(ride.id);
    const unexpectedFailures = outcomes.filter(
      ({ status, reason: error }) =>
        status === 'rejected' &&
        !['ride-full', 'limit-below-joined'].includes(error.details?.reason),
    );
    expect(unexpectedFailures).toEqual([]);
    expect(storedRide.participantCount).toBe(storedRide.riderLimit);
    expect(await readRideCollection(ride.id, 'participations')).toHaveLength(storedRide.riderLimit);
  },
);
