import { DISPLAY_NAME_LENGTH, INITIAL_PROGRESS, LANGUAGES, RIDING_STYLES } from '@rafaga/domain';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { addRider } from '../support/server/index.js';
import { actAs } from './requests.js';

const PATH = 'profiles/ana';

const NEW_PROFILE = {
  displayName: 'Ana Ruiz',
  homeLocality: 'Ronda',
  homeLocalityId: '29084',
  ridingStyle: 'moderate',
  discoverable: true,
  primaryMotorcycleId: null,
  language: 'es',
  createdAt: serverTimestamp(),
};

const SERVER_FIELDS = [
  ...Object.keys(INITIAL_PROGRESS),
  ...['garageLat', 'garageLng', 'geohash3', 'geohash4', 'geohash5', 'primaryMotorcycle'],
  ...['namePrefixes', 'motorcycleTypes', 'availabilitySlots'],
];

const VALID_CHANGES = [
  { displayName: 'Ñ'.repeat(DISPLAY_NAME_LENGTH.minLength) },
  { displayName: 'Ñ'.repeat(DISPLAY_NAME_LENGTH.maxLength) },
  { displayName: '🏍'.repeat(DISPLAY_NAME_LENGTH.maxLength) },
  { homeLocality: 'Torre del Mar', homeLocalityId: 'gn-2510309' },
  { discoverable: false },
  { primaryMotorcycleId: 'mt-07' },
  ...RIDING_STYLES.map((ridingStyle) => ({ ridingStyle })),
  ...LANGUAGES.map((language) => ({ language })),
];

const INVALID_CHANGES = [
  { displayName: 'a'.repeat(DISPLAY_NAME_LENGTH.minLength - 1) },
  { displayName: 'a'.repeat(DISPLAY_NAME_LENGTH.maxLength + 1) },
  { displayName: '   ' },
  { displayName: 'Ana\nRuiz' },
  { displayName: ['A', 'B'] },
  { homeLocality: '' },
  { homeLocality: 'a'.repeat(101) },
  { homeLocalityId: 29084 },
  { ridingStyle: 'fast' },
  { discoverable: 'true' },
  { primaryMotorcycleId: 'a/b' },
  { language: 'fr' },
  { createdAt: new Date(0) },
  { isAdmin: true },
];

describe('creating a profile', () => {
  test('is allowed for its owner', async () => {
    expect(await actAs('ana').set(PATH, NEW_PROFILE)).toBe('allowed');
  });

  test.each(['bruno', null])('is denied for %s', async (callerId) => {
    expect(await actAs(callerId).set(PATH, NEW_PROFILE)).toBe('denied');
  });

  test.each(INVALID_CHANGES)('is denied with %j', async (changes) => {
    expect(await actAs('ana').set(PATH, { ...NEW_PROFILE, ...changes })).toBe('denied');
  });

  test.each(SERVER_FIELDS)('is denied with the server field %s', async (field) => {
    expect(await actAs('ana').set(PATH, { ...NEW_PROFILE, [field]: 7 })).toBe('denied');
  });

  test.each(Object.keys(NEW_PROFILE))('is denied without %s', async (omittedField) => {
    const entries = Object.entries(NEW_PROFILE).filter(([field]) => field !== omittedField);
    expect(await actAs('ana').set(PATH, Object.fromEntries(entries))).toBe('denied');
  });
});

describe('changing a profile', () => {
  beforeEach(() => addRider({ id: 'ana' }));

  test.each(VALID_CHANGES)('is allowed for its owner with %j', async (changes) => {
    expect(await actAs('ana').update(PATH, changes)).toBe('allowed');
  });

  test('is denied for another rider', async () => {
    expect(await actAs('bruno').update(PATH, { displayName: 'Bruno' })).toBe('denied');
  });

  test.each(INVALID_CHANGES)('is denied with %j', async (changes) => {
    expect(await actAs('ana').update(PATH, changes)).toBe('denied');
  });

  test.each(SERVER_FIELDS)('is denied for the server field %s', async (field) => {
    expect(await actAs('ana').update(PATH, { [field]: 7 })).toBe('denied');
  });

  test.each(['points', 'displayName'])('is denied when it removes %s', async (field) => {
    expect(await actAs('ana').update(PATH, { [field]: deleteField() })).toBe('denied');
  });

  test('is denied when it replaces the document', async () => {
    expect(await actAs('ana').set(PATH, NEW_PROFILE)).toBe('denied');
  });

  test('is denied when it deletes the document', async () => {
    expect(await actAs('ana').delete(PATH)).toBe('denied');
  });
});

test('a rider can read that their own profile does not exist yet', async () => {
  expect(await actAs('ana').get(PATH)).toBe('allowed');
});
