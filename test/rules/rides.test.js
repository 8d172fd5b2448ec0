import { addParticipation, addRide, addRider, SEVILLA } from '../support/server/index.js';
import { actAs } from './requests.js';

const SECRET_PATH = 'rides/ronda/private/checkIn';

beforeEach(async () => {
  const stops = [{ ...SEVILLA, label: 'Sevilla' }];
  const organiser = await addRider({ id: 'organiser' });
  const ride = await addRide(organiser, { id: 'ronda', guideId: 'guide', stops });
  await addParticipation(ride, await addRider({ id: 'participant' }));
});

describe.each([
  ['get', 'rides/ronda'],
  ['get', 'rides/missing'],
  ['list', 'rides'],
  ['list', 'rides/ronda/stops'],
])('%s %s', (method, path) => {
  test('is allowed when signed in', async () => {
    expect(await actAs('stranger')[method](path)).toBe('allowed');
  });

  test('is denied when signed out', async () => {
    expect(await actAs(null)[method](path)).toBe('denied');
  });
});

test.each([
  ['organiser', 'allowed'],
  ['guide', 'allowed'],
  ['participant', 'denied'],
  ['stranger', 'denied'],
  [null, 'denied'],
])('reading the QR secret as %s is %s', async (callerId, expected) => {
  expect(await actAs(callerId).get(SECRET_PATH)).toBe(expected);
});

test('a signed-out caller is not the guide of a ride that has none', async () => {
  await addRide(await addRider(), { id: 'unguided' });
  expect(await actAs(null).get('rides/unguided/private/checkIn')).toBe('denied');
});

test('a participant cannot list the private documents', async () => {
  expect(await actAs('participant').list('rides/ronda/private')).toBe('denied');
});

test('the organiser cannot read the removals', async () => {
  expect(await actAs('organiser').get('rides/ronda/private/removals')).toBe('denied');
});

test.each([{ status: 'started' }, { guideId: 'organiser' }, { participantCount: 0 }])(
  'the organiser cannot write %j',
  async (changes) => {
    expect(await actAs('organiser').update('rides/ronda', changes)).toBe('denied');
  },
);

test('a rider cannot make themselves the organiser', async () => {
  expect(await actAs('stranger').update('rides/ronda', { organiserId: 'stranger' })).toBe('denied');
});

test('a rider cannot create a ride', async () => {
  expect(await actAs('organiser').set('rides/new', { organiserId: 'organiser' })).toBe('denied');
});

test('the organiser cannot delete the ride', async () => {
  expect(await actAs('organiser').delete('rides/ronda')).toBe('denied');
});

test.each(['rides/ronda/stops/1', SECRET_PATH, 'rides/ronda/private/removals'])(
  'the organiser cannot write %s',
  async (path) => {
    expect(await actAs('organiser').set(path, { label: 'changed' })).toBe('denied');
  },
);
