import { diffAvailability } from './availability.js';

test('lists only the slots that changed', () => {
  expect(diffAvailability(['0_evening', '5_morning'], ['5_morning', '6_afternoon'])).toEqual({
    addedSlots: [{ weekday: 6, slot: 'afternoon' }],
    removedSlots: [{ weekday: 0, slot: 'evening' }],
  });
});
