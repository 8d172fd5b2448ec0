import { rideUpdateInputSchema } from '@rafaga/domain';
import { createRide } from '../../../functions/src/rides/createRide.js';
import { resignGuideRole } from '../../../functions/src/rides/resignGuideRole.js';
import { updateRide } from '../../../functions/src/rides/updateRide.js';
import {
  addRide,
  addRider,
  createCaller,
  createDependencies,
  db,
} from '../../support/server/index.js';
import { buildRefusal, buildRideInput, readNotificationKinds } from './rideTestHelpers.js';

const dependencies = createDependencies();
let organiser;
let guide;

function addFollow(follower, followee) {
  return db
    .doc(`follows/${follower.id}_${followee.id}`)
    .set({ followerId: follower.id, followeeId: followee.id });
}

function addBlock(blocker, blocked) {
  return db
    .doc(`blocks/${blocker.id}_${blocked.id}`)
    .set({ blockerId: blocker.id, blockedId: blocked.id });
}

const addGuidedRide = () => addRide(organiser, { guideId: guide.id, guideName: guide.displayName });

beforeEach(async () => {
  [organiser, guide] = await Promise.all([addRider(), addRider({ displayName: 'Marta Gil' })]);
});

describe.each([
  ['createRide', createRide, async () => ({})],
  ['updateRide', updateRide, async () => ({ rideId: (await addRide(organiser)).id })],
])('naming a guide through %s', (_, handler, prepareFields) => {
  async function assignGuide() {
    const input = buildRideInput({ ...(await prepareFields()), guideId: guide.id });
    return handler(dependencies, createCaller(organiser.id), input);
  }

  test('accepts a follower', async () => {
    await addFollow(guide, organiser);

    await expect(assignGuide()).resolves.toHaveProperty('ride.guideName', 'Marta Gil');
  });

  test('accepts a past co-rider', async () => {
    await db.doc(`profiles/${organiser.id}/coRiders/${guide.id}`).set({ profileId: guide.id });

    await expect(assignGuide()).resolves.toHaveProperty('ride.guideId', guide.id);
  });

  test('notifies the guide', async () => {
    await addFollow(guide, organiser);
    await assignGuide();

    expect(await readNotificationKinds(guide)).toEqual(['guide-assigned']);
  });

  test('does not count the guide toward the limit', async () => {
    await addFollow(guide, organiser);

    await expect(assignGuide()).resolves.toHaveProperty('ride.participantCount', 1);
  });

  test('refuses a rider whom the organiser only follows', async () => {
    await addFollow(organiser, guide);

    await expect(assignGuide()).rejects.toMatchObject(buildRefusal('guide-not-eligible'));
  });

  test('refuses a follower who is not discoverable', async () => {
    guide = await addRider({ discoverable: false });
    await addFollow(guide, organiser);

    await expect(assignGuide()).rejects.toMatchObject(buildRefusal('guide-not-eligible'));
  });

  test('refuses a follower who has blocked the organiser', async () => {
    await addFollow(guide, organiser);
    await addBlock(guide, organiser);

    await expect(assignGuide()).rejects.toMatchObject(buildRefusal('guide-not-eligible'));
  });
});

test('an edit keeps a guide who no longer follows the organiser', async () => {
  const ride = await addGuidedRide();
  const input = buildRideInput({ rideId: ride.id, guideId: guide.id });

  await expect(updateRide(dependencies, createCaller(organiser.id), input)).resolves.toHaveProperty(
    'ride.guideName',
    'Marta Gil',
  );
});

describe('an edit without guideId', () => {
  function editRide(ride) {
    const { guideId, ...input } = buildRideInput({ rideId: ride.id });
    return updateRide(dependencies, createCaller(organiser.id), rideUpdateInputSchema.parse(input));
  }

  test('keeps the guide', async () => {
    const result = await editRide(await addGuidedRide());

    expect(result.ride).toMatchObject({ guideId: guide.id, guideName: 'Marta Gil' });
  });

  test('does not name a guide who has stepped down', async () => {
    const ride = await addGuidedRide();
    await resignGuideRole(dependencies, createCaller(guide.id), { rideId: ride.id });

    await expect(editRide(ride)).resolves.toHaveProperty('ride.guideId', null);
  });
});

describe('resignGuideRole', () => {
  const resignAs = (rider, ride) =>
    resignGuideRole(dependencies, createCaller(rider.id), { rideId: ride.id });

  test('clears the role', async () => {
    const result = await resignAs(guide, await addGuidedRide());

    expect(result.ride).toMatchObject({ guideId: null, guideName: null });
  });

  test('notifies the organiser once when replayed', async () => {
    const ride = await addGuidedRide();
    await resignAs(guide, ride);
    await resignAs(guide, ride);

    expect(await readNotificationKinds(organiser)).toEqual(['guide-resigned']);
  });

  test('leaves the role in place when another rider calls it', async () => {
    const result = await resignAs(await addRider(), await addGuidedRide());

    expect(result.ride.guideId).toBe(guide.id);
  });
});
