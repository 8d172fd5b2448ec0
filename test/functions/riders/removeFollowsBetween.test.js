import { removeFollowsBetween } from '../../../functions/src/riders/removeFollowsBetween.js';
import { clearEmulators, createDependencies, db } from '../../support/server/index.js';

const block = { blockerId: 'ana', blockedId: 'beto' };
const FOLLOW_IDS = ['ana_beto', 'ana_carla', 'beto_ana'];

beforeEach(async () => {
  await clearEmulators();
  await Promise.all(FOLLOW_IDS.map((id) => db.doc(`follows/${id}`).set({})));
});

async function readFollowIds() {
  return (await db.collection('follows').get()).docs.map(({ id }) => id);
}

test('a block removes the follows in both directions and no other', async () => {
  await db.doc('blocks/ana_beto').set(block);
  await removeFollowsBetween(createDependencies(), block);

  expect(await readFollowIds()).toEqual(['ana_carla']);
});

test('a trigger delivered after unblocking removes nothing', async () => {
  await removeFollowsBetween(createDependencies(), block);

  expect(await readFollowIds()).toEqual(FOLLOW_IDS);
});
