import { serverTimestamp } from 'firebase/firestore';
import { db } from '../support/server/index.js';
import { actAs } from './requests.js';

describe.each([
  ['profiles/ana/coRiders', {}],
  ['profiles/ana/notifications', {}],
  ['pointsEvents', { profileId: 'ana' }],
])('%s', (path, equalities) => {
  const documentPath = `${path}/first`;
  beforeEach(() => db.doc(documentPath).set({ profileId: 'ana' }));

  describe.each([
    ['ana', 'allowed'],
    ['bruno', 'denied'],
  ])('read by %s', (callerId, expected) => {
    test(`a get is ${expected}`, async () => {
      expect(await actAs(callerId).get(documentPath)).toBe(expected);
    });

    test(`a query is ${expected}`, async () => {
      expect(await actAs(callerId).list(path, equalities)).toBe(expected);
    });
  });

  test('its rider cannot create a document', async () => {
    expect(await actAs('ana').set(`${path}/second`, { profileId: 'ana' })).toBe('denied');
  });

  test('its rider cannot change a document', async () => {
    expect(await actAs('ana').update(documentPath, { amount: 1000 })).toBe('denied');
  });

  test('its rider cannot delete a document', async () => {
    expect(await actAs('ana').delete(documentPath)).toBe('denied');
  });
});

describe('marking a notification as read', () => {
  const path = 'profiles/ana/notifications/first';
  beforeEach(() => db.doc(path).set({ kind: 'ride-started', readAt: null }));

  test.each([
    ['ana', 'allowed'],
    ['bruno', 'denied'],
  ])('by %s is %s', async (callerId, expected) => {
    expect(await actAs(callerId).update(path, { readAt: serverTimestamp() })).toBe(expected);
  });

  test('is denied with a value that is not a time', async () => {
    expect(await actAs('ana').update(path, { readAt: true })).toBe('denied');
  });

  test('is denied together with another change', async () => {
    const changes = { readAt: serverTimestamp(), kind: 'ride-cancelled' };
    expect(await actAs('ana').update(path, changes)).toBe('denied');
  });
});

describe.each([
  'signInCodes/ana',
  'rateLimits/ana',
  'reports/ana',
  'profiles/ana/private/rideQuota',
])('the server-only document %s', (path) => {
  test('cannot be read', async () => {
    expect(await actAs('ana').get(path)).toBe('denied');
  });

  test('cannot be written', async () => {
    expect(await actAs('ana').set(path, { profileId: 'ana' })).toBe('denied');
  });
});
