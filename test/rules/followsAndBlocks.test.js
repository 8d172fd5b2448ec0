import { serverTimestamp } from 'firebase/firestore';
import { addRider, db } from '../support/server/index.js';
import { actAs } from './requests.js';

const FOLLOW = { followerId: 'ana', followeeId: 'bruno', createdAt: serverTimestamp() };
const BLOCK = {
  blockerId: 'ana',
  blockedId: 'bruno',
  blockedName: 'Bruno Gil',
  createdAt: serverTimestamp(),
};

beforeEach(() => Promise.all(['ana', 'bruno', 'carla'].map((id) => addRider({ id }))));

describe.each([
  { name: 'follows', data: FOLLOW, ownerField: 'followerId', targetField: 'followeeId' },
  { name: 'blocks', data: BLOCK, ownerField: 'blockerId', targetField: 'blockedId' },
])('$name/ana_bruno', ({ name, data, ownerField, targetField }) => {
  const path = `${name}/ana_bruno`;

  describe.each([
    ['ana', 'allowed'],
    ['bruno', 'denied'],
    ['carla', 'denied'],
    [null, 'denied'],
  ])('written by %s', (callerId, expected) => {
    test(`creation is ${expected}`, async () => {
      expect(await actAs(callerId).set(path, data)).toBe(expected);
    });

    test(`a repeated creation is ${expected}`, async () => {
      await actAs('ana').set(path, data);
      expect(await actAs(callerId).set(path, data)).toBe(expected);
    });

    test(`deletion is ${expected}`, async () => {
      await actAs('ana').set(path, data);
      expect(await actAs(callerId).delete(path)).toBe(expected);
    });
  });

  describe.each([
    ['ana', 'allowed'],
    ['bruno', 'allowed'],
    ['carla', 'denied'],
    [null, 'denied'],
  ])('read by %s', (callerId, expected) => {
    test(`a get is ${expected}`, async () => {
      expect(await actAs(callerId).get(path)).toBe(expected);
    });
  });

  test.each([ownerField, targetField])('a rider can list by their own %s', async (field) => {
    expect(await actAs('ana').list(name, { [field]: 'ana' })).toBe('allowed');
  });

  test.each([ownerField, targetField])("a rider cannot list by another's %s", async (field) => {
    expect(await actAs('carla').list(name, { [field]: 'ana' })).toBe('denied');
  });

  test.each([
    ['an id that names another rider', 'ana_carla', {}],
    ['oneself as the target', 'ana_ana', { [targetField]: 'ana' }],
    ['a target with no profile', 'ana_missing', { [targetField]: 'missing' }],
    ['a client time', 'ana_bruno', { createdAt: new Date(0) }],
    ['an unknown field', 'ana_bruno', { note: 'hola' }],
  ])('creation with %s is denied', async (_, id, changes) => {
    expect(await actAs('ana').set(`${name}/${id}`, { ...data, ...changes })).toBe('denied');
  });

  test("creation is denied once the owner's profile is deleted", async () => {
    await db.doc('profiles/ana').delete();
    expect(await actAs('ana').set(path, data)).toBe('denied');
  });
});

test.each(['ana_bruno', 'bruno_ana'])('the block %s denies a follow', async (blockId) => {
  await db.doc(`blocks/${blockId}`).set({});
  expect(await actAs('ana').set('follows/ana_bruno', FOLLOW)).toBe('denied');
});

test.each(['', 'a'.repeat(41), null])(
  'a block with blockedName %j is denied',
  async (blockedName) => {
    expect(await actAs('ana').set('blocks/ana_bruno', { ...BLOCK, blockedName })).toBe('denied');
  },
);
