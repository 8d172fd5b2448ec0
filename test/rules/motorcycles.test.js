import { MOTORCYCLE_COLORS, MOTORCYCLE_TYPES } from '@rafaga/domain';
import { serverTimestamp } from 'firebase/firestore';
import { addMotorcycle, addRider, db } from '../support/server/index.js';
import { actAs } from './requests.js';

const PATH = 'profiles/ana/motorcycles/mt-07';

const NEW_MOTORCYCLE = {
  ownerId: 'ana',
  type: 'naked',
  make: 'Yamaha',
  model: 'MT-07',
  cc: 689,
  color: 'blue',
  createdAt: serverTimestamp(),
};

const VALID_CHANGES = [
  ...MOTORCYCLE_TYPES.map((type) => ({ type })),
  ...MOTORCYCLE_COLORS.map((color) => ({ color })),
  ...[0, 50, 2500].map((cc) => ({ cc })),
  { make: 'A', model: 'Z' },
  { make: 'A'.repeat(40), model: 'Z'.repeat(40) },
];

const INVALID_CHANGES = [
  ...[-50, 49, 2501, 125.5, '125'].map((cc) => ({ cc })),
  { ownerId: 'bruno' },
  { type: 'quad' },
  { color: 'pink' },
  { make: ' ' },
  { make: 'A'.repeat(41) },
  { model: '' },
  { model: 'Z'.repeat(41) },
  { createdAt: new Date(0) },
  { plate: '1234 ABC' },
];

let ana;
beforeEach(async () => {
  ana = await addRider({ id: 'ana' });
});

describe('creating a motorcycle', () => {
  test.each(VALID_CHANGES)('is allowed for its owner with %j', async (changes) => {
    expect(await actAs('ana').set(PATH, { ...NEW_MOTORCYCLE, ...changes })).toBe('allowed');
  });

  test.each(INVALID_CHANGES)('is denied with %j', async (changes) => {
    expect(await actAs('ana').set(PATH, { ...NEW_MOTORCYCLE, ...changes })).toBe('denied');
  });

  test('is denied for another rider', async () => {
    expect(await actAs('bruno').set(PATH, NEW_MOTORCYCLE)).toBe('denied');
  });

  test('is denied under an id that callables would refuse', async () => {
    expect(await actAs('ana').set('profiles/ana/motorcycles/mt_07', NEW_MOTORCYCLE)).toBe('denied');
  });

  test('is denied once the profile is deleted', async () => {
    await db.doc('profiles/ana').delete();
    expect(await actAs('ana').set(PATH, NEW_MOTORCYCLE)).toBe('denied');
  });
});

describe('an existing motorcycle', () => {
  beforeEach(() => addMotorcycle(ana, { id: 'mt-07' }));

  test.each([
    ['ana', 'allowed'],
    ['bruno', 'denied'],
  ])('an edit by %s is %s', async (callerId, expected) => {
    expect(await actAs(callerId).update(PATH, { model: 'MT-09' })).toBe(expected);
  });

  test.each(INVALID_CHANGES)('an edit with %j is denied', async (changes) => {
    expect(await actAs('ana').update(PATH, changes)).toBe('denied');
  });

  test('a retried creation is allowed', async () => {
    expect(await actAs('ana').set(PATH, NEW_MOTORCYCLE)).toBe('allowed');
  });

  test.each([
    ['ana', 'allowed'],
    ['bruno', 'denied'],
  ])('deletion by %s is %s', async (callerId, expected) => {
    expect(await actAs(callerId).delete(PATH)).toBe(expected);
  });
});
