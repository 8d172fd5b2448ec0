import { DAY_MS, formatCheckInCode } from '@rafaga/domain';
import { checkIn } from '../../../functions/src/ride-day/checkIn.js';
import {
  addParticipation,
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
  NOW,
  QR_SECRET,
} from '../../support/server/index.js';
import {
  addGroupRide,
  addStartedRide,
  getPositionAt,
  POSITION_AT_START,
  readParticipation,
  readPointsEvents,
  readProfile,
} from './support.js';

function requestCheckIn(ride, rider, proof = { position: POSITION_AT_START }, now = NOW) {
  return checkIn(createDependencies({ now }), createCaller(rider.id), {
    rideId: ride.id,
    ...proof,
  });
}

describe('by location', () => {
  test('accepts 299 m', async () => {
    const { ride, rider } = await addStartedRide();
    await requestCheckIn(ride, rider, { position: getPositionAt(299) });
    expect(await readParticipation(ride, rider)).toMatchObject({
      checkedInAt: NOW,
      method: 'location',
    });
  });

  test.each([
    ['301 m with the distance', getPositionAt(301), { reason: 'too-far', distanceMeters: 301 }],
    ['300.2 m as 301 m', getPositionAt(300.2), { reason: 'too-far', distanceMeters: 301 }],
    [
      '1.2 km at 3,000 m accuracy as imprecise',
      getPositionAt(1200, 3000),
      { reason: 'position-imprecise' },
    ],
  ])('refuses %s', async (_, position, details) => {
    const { ride, rider } = await addStartedRide();
    await expect(requestCheckIn(ride, rider, { position })).rejects.toMatchObject({ details });
  });
});

describe('by code', () => {
  test('accepts the code of the ride', async () => {
    const { ride, rider } = await addStartedRide();
    await requestCheckIn(ride, rider, { code: formatCheckInCode(ride.id, QR_SECRET) });
    expect(await readParticipation(ride, rider)).toMatchObject({ checkedInAt: NOW, method: 'qr' });
  });

  test.each([
    ['wrong-secret', (ride) => formatCheckInCode(ride.id, 'f'.repeat(32))],
    ['another-ride-code', () => formatCheckInCode('another-ride', QR_SECRET)],
    ['not-a-check-in-code', () => 'https://example.com/menu'],
  ])('refuses with %s', async (reason, buildCode) => {
    const { ride, rider } = await addStartedRide();
    await expect(requestCheckIn(ride, rider, { code: buildCode(ride) })).rejects.toMatchObject({
      details: { reason },
    });
  });
});

describe('eligibility', () => {
  test('refuses a rider who has not joined', async () => {
    const { ride } = await addStartedRide();
    await expect(requestCheckIn(ride, await addRider())).rejects.toMatchObject({
      details: { reason: 'not-joined' },
    });
  });

  test.each([
    ['scheduled', 'ride-not-started'],
    ['finished', 'ride-finished'],
    ['cancelled', 'ride-cancelled'],
  ])('refuses a %s ride with %s', async (status, reason) => {
    const { ride, rider } = await addGroupRide({ status });
    await expect(requestCheckIn(ride, rider)).rejects.toMatchObject({ details: { reason } });
  });

  test('refuses an unknown ride', async () => {
    await expect(requestCheckIn({ id: 'unknown' }, await addRider())).rejects.toMatchObject({
      details: { reason: 'ride-not-found' },
    });
  });
});

describe('award', () => {
  test('a 5 km ride takes 90 points to 105 and level 2', async () => {
    const { ride, rider } = await addStartedRide({ km: 5 }, { points: 90 });
    await requestCheckIn(ride, rider);
    expect(await readProfile(rider)).toMatchObject({
      points: 105,
      level: 2,
      totalKm: 5,
      checkedInRideCount: 1,
    });
  });

  test('is returned to the caller', async () => {
    const { ride, rider } = await addStartedRide({ km: 5 }, { points: 90 });
    expect(await requestCheckIn(ride, rider)).toEqual({
      method: 'location',
      checkedInAt: NOW,
      km: 5,
      earnedPoints: 15,
      totalPoints: 105,
      streakWeeks: 1,
    });
  });

  test('is recorded as a check-in event and a km event', async () => {
    const { ride, rider } = await addStartedRide();
    await requestCheckIn(ride, rider);
    expect(await readPointsEvents(rider)).toMatchObject([
      { kind: 'checkin', amount: 10, rideId: ride.id, at: NOW },
      { kind: 'km', amount: 120, rideId: ride.id, at: NOW },
    ]);
  });

  test('builds a streak of 3 across week 53', async () => {
    const [organiser, rider] = await Promise.all([addRider(), addRider()]);
    for (const day of ['2026-12-27', '2027-01-03', '2027-01-10']) {
      const startedAt = Date.parse(`${day}T09:00Z`);
      const ride = await addRide(organiser, { status: 'started', startsAt: startedAt, startedAt });
      await addParticipation(ride, rider);
      await requestCheckIn(ride, rider, { position: POSITION_AT_START }, startedAt);
    }
    expect(await readProfile(rider)).toMatchObject({ streakWeeks: 3, lastCheckInWeek: '2027-W01' });
  });

  test('leaves the ride document unwritten', async () => {
    const { ride, rider } = await addStartedRide();
    const before = await db.doc(`rides/${ride.id}`).get();
    await requestCheckIn(ride, rider);
    expect((await before.ref.get()).updateTime).toEqual(before.updateTime);
  });
});

describe('replay', () => {
  test('returns the same award after the ride has finished and the points have changed', async () => {
    const { ride, rider } = await addStartedRide();
    const award = await requestCheckIn(ride, rider);
    await db.doc(`rides/${ride.id}`).update({ status: 'finished' });
    await db.doc(`profiles/${rider.id}`).update({ points: 500 });
    expect(
      await requestCheckIn(ride, rider, { position: getPositionAt(5000) }, NOW + DAY_MS),
    ).toEqual(award);
  });

  test('50 riders who each check in twice at once are each awarded once', async () => {
    const riders = await Promise.all(Array.from({ length: 50 }, () => addRider()));
    const ride = await addRide(riders[0], {
      status: 'started',
      startedAt: NOW,
      km: 120,
      riderLimit: 50,
    });
    for (const rider of riders.slice(1)) await addParticipation(ride, rider);

    const awards = await Promise.all(
      [...riders, ...riders].map((rider) => requestCheckIn(ride, rider)),
    );

    const profiles = await Promise.all(riders.map(readProfile));
    expect(awards.map((award) => award.totalPoints)).toEqual(Array(100).fill(130));
    expect(profiles.map((profile) => profile.points)).toEqual(Array(50).fill(130));
  });

  test('simultaneous check-ins of one rider to two rides both count', async () => {
    const { ride, rider, organiser } = await addStartedRide();
    const secondRide = await addRide(organiser, { status: 'started', startedAt: NOW, km: 40 });
    await addParticipation(secondRide, rider);
    await Promise.all([requestCheckIn(ride, rider), requestCheckIn(secondRide, rider)]);
    expect(await readProfile(rider)).toMatchObject({ points: 180, totalKm: 160 });
  });
});
