import { addMotorcycle, addRider, db } from '../support/server/index.js';
import { actAs } from './requests.js';

const READS = [
  ['get', 'profiles/ana'],
  ['get', 'profiles/ana/motorcycles/mt-07'],
  ['list', 'profiles/ana/motorcycles'],
  ['get', 'profiles/ana/availability/5_morning'],
  ['list', 'profiles/ana/availability'],
];

async function addAna(discoverable) {
  const ana = await addRider({ id: 'ana', displayName: 'Ana Ruiz', discoverable });
  await addMotorcycle(ana, { id: 'mt-07' });
  await db
    .doc('profiles/ana/availability/5_morning')
    .set({ profileId: 'ana', weekday: 5, slot: 'morning' });
}

describe('a discoverable rider', () => {
  beforeEach(() => addAna(true));

  test.each(READS)('another rider can %s %s', async (method, path) => {
    expect(await actAs('bruno')[method](path)).toBe('allowed');
  });

  test.each(READS)('a signed-out caller cannot %s %s', async (method, path) => {
    expect(await actAs(null)[method](path)).toBe('denied');
  });

  test.each([
    ['bruno', 'allowed'],
    [null, 'denied'],
  ])('a search for discoverable riders by %s is %s', async (callerId, expected) => {
    expect(await actAs(callerId).list('profiles', { discoverable: true })).toBe(expected);
  });

  test.each(READS)('turning discoverable off denies %s %s at once', async (method, path) => {
    await actAs('ana').update('profiles/ana', { discoverable: false });
    expect(await actAs('bruno')[method](path)).toBe('denied');
  });
});

describe('a non-discoverable rider', () => {
  beforeEach(() => addAna(false));

  test.each(READS)('they can %s %s', async (method, path) => {
    expect(await actAs('ana')[method](path)).toBe('allowed');
  });

  test.each(READS)('another rider cannot %s %s', async (method, path) => {
    expect(await actAs('bruno')[method](path)).toBe('denied');
  });

  test.each([
    {},
    { discoverable: false },
    { displayName: 'Ana Ruiz' },
    { 'namePrefixes.ana': true },
  ])('another rider cannot query profiles by %j', async (equalities) => {
    expect(await actAs('bruno').list('profiles', equalities)).toBe('denied');
  });

  test.each([
    ['profiles', {}],
    ['motorcycles', {}],
    ['motorcycles', { ownerId: 'ana' }],
    ['availability', {}],
    ['availability', { profileId: 'ana' }],
  ])('another rider cannot query the collection group %s by %j', async (name, equalities) => {
    expect(await actAs('bruno').listGroup(name, equalities)).toBe('denied');
  });
});
