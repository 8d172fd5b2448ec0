import { getAvailabilityKey, TIME_SLOTS, WEEKDAYS } from '@rafaga/domain';
import { doc, writeBatch } from 'firebase/firestore';
import { addRider } from '../support/server/index.js';
import { getClient } from './clients.js';
import { actAs, getOutcome } from './requests.js';

const PATH = 'profiles/ana/availability/5_morning';
const SATURDAY_MORNING = { profileId: 'ana', weekday: 5, slot: 'morning' };

beforeEach(() => addRider({ id: 'ana' }));

test('the owner can write every slot of the week in one batch', async () => {
  const db = getClient('ana');
  const batch = writeBatch(db);
  for (const weekday of WEEKDAYS) {
    for (const slot of TIME_SLOTS) {
      const path = `profiles/ana/availability/${getAvailabilityKey(weekday, slot)}`;
      batch.set(doc(db, path), { profileId: 'ana', weekday, slot });
    }
  }
  expect(await getOutcome(batch.commit())).toBe('allowed');
});

test('another rider cannot write a slot', async () => {
  expect(await actAs('bruno').set(PATH, SATURDAY_MORNING)).toBe('denied');
});

test.each([
  ['7_morning', { weekday: 7 }],
  ['-1_morning', { weekday: -1 }],
  ['5_morning', { weekday: '5' }],
  ['5_night', { slot: 'night' }],
  ['6_morning', {}],
  ['5_morning', { profileId: 'bruno' }],
  ['5_morning', { note: 'early' }],
])('the slot %s is denied with %j', async (key, changes) => {
  const availability = { ...SATURDAY_MORNING, ...changes };
  expect(await actAs('ana').set(`profiles/ana/availability/${key}`, availability)).toBe('denied');
});

test.each([
  ['ana', 'allowed'],
  ['bruno', 'denied'],
])('deletion by %s is %s', async (callerId, expected) => {
  expect(await actAs(callerId).delete(PATH)).toBe(expected);
});
