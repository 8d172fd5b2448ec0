import { DAY_MS } from '@rafaga/domain';
import { readRecord } from '../../../functions/src/common/readRecords.js';
import { handleProfileWrite } from '../../../functions/src/profiles/handleProfileWrite.js';
import {
  addParticipation,
  addRide,
  addRider,
  createDependencies,
  db,
  NOW,
} from '../../support/server/index.js';

const dependencies = createDependencies();
/** Any read or write through these dependencies throws. */
const dependenciesWithoutDatabase = { ...dependencies, db: null };

/** Updates the profile and returns the change as a trigger receives it. */
async function changeProfile(rider, changes) {
  await db.doc(`profiles/${rider.id}`).update(changes);
  return { before: rider, after: { ...rider, ...changes } };
}

async function changeAndHandle(rider, changes) {
  await handleProfileWrite(dependencies, rider.id, await changeProfile(rider, changes));
}

function readParticipation(ride, rider) {
  return readRecord(db.doc(`rides/${ride.id}/participations/${rider.id}`));
}

test.each([
  ['points', { points: 50, totalKm: 40 }],
  ['search fields', { namePrefixes: { x: true }, geohash5: 'eysde' }],
])('a change of only %s reads nothing', async (_, changes) => {
  const change = { before: { level: 1 }, after: { level: 1, ...changes } };

  await expect(
    handleProfileWrite(dependenciesWithoutDatabase, 'lucia', change),
  ).resolves.toBeUndefined();
});

test('the write of the initial level reads nothing', async () => {
  const change = { before: {}, after: { level: 1 } };

  await expect(
    handleProfileWrite(dependenciesWithoutDatabase, 'lucia', change),
  ).resolves.toBeUndefined();
});

test('a created profile gets its search fields', async () => {
  const rider = await addRider({ displayName: 'Paco', namePrefixes: {} });

  await handleProfileWrite(dependencies, rider.id, { after: rider });

  expect((await readRecord(db.doc(`profiles/${rider.id}`))).namePrefixes.paco).toBe(true);
});

test('turning discoverable off hides the rider on past and upcoming rides', async () => {
  const [organiser, rider] = await Promise.all([addRider(), addRider()]);
  const rides = await Promise.all([
    addRide(organiser),
    addRide(organiser, { status: 'finished', startsAt: NOW - 30 * DAY_MS }),
  ]);
  await Promise.all(rides.map((ride) => addParticipation(ride, rider)));

  await changeAndHandle(rider, { discoverable: false });

  const participations = await Promise.all(rides.map((ride) => readParticipation(ride, rider)));
  expect(participations.map(({ discoverable }) => discoverable)).toEqual([false, false]);
});

test('a new level reaches participations', async () => {
  const rider = await addRider();
  const ride = await addRide(rider);

  await changeAndHandle(rider, { level: 2 });

  expect((await readParticipation(ride, rider)).level).toBe(2);
});

test('a new name reaches organised and guided rides', async () => {
  const [organiser, rider] = await Promise.all([addRider({ displayName: 'Paco' }), addRider()]);
  const organisedRide = await addRide(rider);
  const guidedRide = await addRide(organiser, { guideId: rider.id, guideName: rider.displayName });

  await changeAndHandle(rider, { displayName: 'Lucía R.' });

  expect((await readRecord(db.doc(`rides/${organisedRide.id}`))).organiserName).toBe('Lucía R.');
  expect(await readRecord(db.doc(`rides/${guidedRide.id}`))).toMatchObject({
    organiserName: 'Paco',
    guideName: 'Lucía R.',
  });
});

test('triggers that arrive out of order leave the newest name', async () => {
  const rider = await addRider();
  const ride = await addRide(rider);
  const olderChange = await changeProfile(rider, { displayName: 'Older' });
  const newerChange = await changeProfile(olderChange.after, { displayName: 'Newer' });

  await handleProfileWrite(dependencies, rider.id, newerChange);
  await handleProfileWrite(dependencies, rider.id, olderChange);

  expect((await readParticipation(ride, rider)).displayName).toBe('Newer');
});
