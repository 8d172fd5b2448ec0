import { HOUR_MS, MINUTE_MS } from '@rafaga/domain';
import { startRide } from '../../../functions/src/ride-day/startRide.js';
import { addRider, createCaller, createDependencies, NOW } from '../../support/server/index.js';
import {
  addGroupRide,
  getPositionAt,
  POSITION_AT_START,
  readNotificationKinds,
  readParticipation,
  readProfile,
  readRide,
} from './support.js';

const OPENS_AT = NOW - 30 * MINUTE_MS;
const CLOSES_AT = NOW + 2 * HOUR_MS;

function requestStart(ride, caller, { position = POSITION_AT_START, now = NOW } = {}) {
  return startRide(createDependencies({ now }), createCaller(caller.id), {
    rideId: ride.id,
    position,
  });
}

test('sets the status and the server time of the start', async () => {
  const { ride, organiser } = await addGroupRide();
  await requestStart(ride, organiser, { now: NOW + MINUTE_MS });
  expect(await readRide(ride)).toMatchObject({ status: 'started', startedAt: NOW + MINUTE_MS });
});

test('checks the organiser in by location', async () => {
  const { ride, organiser } = await addGroupRide();
  await requestStart(ride, organiser);
  expect(await readParticipation(ride, organiser)).toMatchObject({
    checkedInAt: NOW,
    method: 'location',
  });
  expect(await readProfile(organiser)).toMatchObject({ points: 130, totalKm: 120 });
});

test('notifies the participants and the guide, but not the organiser', async () => {
  const guide = await addRider();
  const { ride, organiser, rider } = await addGroupRide({ guideId: guide.id });
  await requestStart(ride, organiser);
  expect(await Promise.all([rider, guide, organiser].map(readNotificationKinds))).toEqual([
    ['ride-started'],
    ['ride-started'],
    [],
  ]);
});

test('a replay returns the same award, even from afar', async () => {
  const { ride, organiser } = await addGroupRide();
  const award = await requestStart(ride, organiser);
  const replayOptions = { position: getPositionAt(5000), now: NOW + 3 * HOUR_MS };
  expect(await requestStart(ride, organiser, replayOptions)).toEqual(award);
});

test('five simultaneous starts award and notify once', async () => {
  const { ride, organiser, rider } = await addGroupRide();
  await Promise.all(Array.from({ length: 5 }, () => requestStart(ride, organiser)));
  expect((await readProfile(organiser)).points).toBe(130);
  expect(await readNotificationKinds(rider)).toHaveLength(1);
});

test.each([
  ['299 m from the start', { position: getPositionAt(299) }],
  ['exactly 30 minutes before startsAt', { now: OPENS_AT }],
  ['exactly 2 hours after startsAt', { now: CLOSES_AT }],
])('starts %s', async (_, options) => {
  const { ride, organiser } = await addGroupRide();
  await requestStart(ride, organiser, options);
  expect((await readRide(ride)).status).toBe('started');
});

test.each([
  [
    '301 m from the start',
    { position: getPositionAt(301) },
    { reason: 'too-far', distanceMeters: 301 },
  ],
  [
    'with an imprecise position',
    { position: getPositionAt(1200, 3000) },
    { reason: 'position-imprecise' },
  ],
  [
    '1 ms before the window',
    { now: OPENS_AT - 1 },
    { reason: 'start-too-early', opensAt: OPENS_AT },
  ],
  ['1 ms after the window', { now: CLOSES_AT + 1 }, { reason: 'start-too-late' }],
])('refuses to start %s', async (_, options, details) => {
  const { ride, organiser } = await addGroupRide();
  await expect(requestStart(ride, organiser, options)).rejects.toMatchObject({ details });
});

test('refuses a participant', async () => {
  const { ride, rider } = await addGroupRide();
  await expect(requestStart(ride, rider)).rejects.toMatchObject({
    details: { reason: 'not-organiser' },
  });
});

test('refuses the guide', async () => {
  const guide = await addRider();
  const { ride } = await addGroupRide({ guideId: guide.id });
  await expect(requestStart(ride, guide)).rejects.toMatchObject({
    details: { reason: 'not-organiser' },
  });
});

test('refuses a cancelled ride', async () => {
  const { ride, organiser } = await addGroupRide({ status: 'cancelled', cancelledAt: NOW });
  await expect(requestStart(ride, organiser)).rejects.toMatchObject({
    details: { reason: 'ride-cancelled' },
  });
});
