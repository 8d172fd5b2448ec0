import { addParticipation, addRide, addRider, db } from '../support/server/index.js';
import { actAs } from './requests.js';

const PATH = 'rides/ronda/participations';

beforeEach(async () => {
  const ride = await addRide(await addRider({ id: 'organiser' }), {
    id: 'ronda',
    guideId: 'guide',
  });
  await addParticipation(ride, await addRider({ id: 'visible' }));
  await addParticipation(ride, await addRider({ id: 'hidden', discoverable: false }));
});

describe.each([
  ['visible', 'allowed'],
  ['guide', 'allowed'],
  ['stranger', 'denied'],
  [null, 'denied'],
])('for %s', (callerId, expected) => {
  test(`listing every participant is ${expected}`, async () => {
    expect(await actAs(callerId).list(PATH)).toBe(expected);
  });

  test(`reading a non-discoverable participant is ${expected}`, async () => {
    expect(await actAs(callerId).get(`${PATH}/hidden`)).toBe(expected);
  });
});

describe('a rider who has not joined', () => {
  test('can list the discoverable participants of a scheduled ride', async () => {
    expect(await actAs('stranger').list(PATH, { discoverable: true })).toBe('allowed');
  });

  test.each(['started', 'finished', 'cancelled'])('cannot list them once %s', async (status) => {
    await db.doc('rides/ronda').update({ status });
    expect(await actAs('stranger').list(PATH, { discoverable: true })).toBe('denied');
  });

  test.each([{ discoverable: false }, { profileId: 'hidden' }])(
    'cannot query by %j',
    async (equalities) => {
      expect(await actAs('stranger').list(PATH, equalities)).toBe('denied');
    },
  );

  test('can read that their own participation does not exist', async () => {
    expect(await actAs('stranger').get(`${PATH}/stranger`)).toBe('allowed');
  });

  test('cannot tell a missing participation from a hidden one', async () => {
    expect(await actAs('stranger').get(`${PATH}/missing`)).toBe('denied');
  });
});

test('a signed-out caller cannot list discoverable participants', async () => {
  expect(await actAs(null).list(PATH, { discoverable: true })).toBe('denied');
});

test('a participant can list the participants of a finished ride', async () => {
  await db.doc('rides/ronda').update({ status: 'finished' });
  expect(await actAs('hidden').list(PATH)).toBe('allowed');
});

describe('a collection-group query', () => {
  test('can list my own participations', async () => {
    expect(await actAs('hidden').listGroup('participations', { profileId: 'hidden' })).toBe(
      'allowed',
    );
  });

  test.each([
    {},
    { rideId: 'ronda' },
    { discoverable: true },
    { profileId: 'hidden' },
    { profileId: 'organiser', discoverable: true },
  ])('is denied by %j, even for a co-participant', async (equalities) => {
    expect(await actAs('visible').listGroup('participations', equalities)).toBe('denied');
  });
});

describe('writes', () => {
  test('a rider cannot create their participation', async () => {
    expect(await actAs('stranger').set(`${PATH}/stranger`, { profileId: 'stranger' })).toBe(
      'denied',
    );
  });

  test('a participant cannot check themselves in', async () => {
    expect(await actAs('visible').update(`${PATH}/visible`, { checkedInAt: new Date() })).toBe(
      'denied',
    );
  });

  test('a participant cannot delete their participation', async () => {
    expect(await actAs('visible').delete(`${PATH}/visible`)).toBe('denied');
  });
});
