import { addRider, db } from '../support/server/index.js';
import { actAs } from './requests.js';

const PATH = 'profiles/ana/private/garage';
const GARAGE_POINT = { lat: 37.38123, lng: -5.99456 };

beforeEach(() => addRider({ id: 'ana', garagePoint: GARAGE_POINT }));

describe.each([
  ['ana', 'allowed'],
  ['bruno', 'denied'],
  [null, 'denied'],
])('the exact garage point of ana, for %s', (callerId, expected) => {
  test(`reading is ${expected}`, async () => {
    expect(await actAs(callerId).get(PATH)).toBe(expected);
  });

  test(`writing is ${expected}`, async () => {
    expect(await actAs(callerId).set(PATH, { lat: 37, lng: -6 })).toBe(expected);
  });

  test(`deleting is ${expected}`, async () => {
    expect(await actAs(callerId).delete(PATH)).toBe(expected);
  });
});

test('another rider cannot list the private documents', async () => {
  expect(await actAs('bruno').list('profiles/ana/private')).toBe('denied');
});

test('no collection-group query reads private documents', async () => {
  expect(await actAs('bruno').listGroup('private')).toBe('denied');
});

test.each([
  { lat: 90.1, lng: 0 },
  { lat: 0, lng: -180.1 },
  { lat: NaN, lng: 0 },
  { lat: '37', lng: -6 },
  { lat: 37 },
  { lat: 37, lng: -6, label: 'Casa' },
])('the point %p is denied', async (point) => {
  expect(await actAs('ana').set(PATH, point)).toBe('denied');
});

test('the point cannot be written once the profile is deleted', async () => {
  await db.doc('profiles/ana').delete();
  expect(await actAs('ana').set(PATH, GARAGE_POINT)).toBe('denied');
});
