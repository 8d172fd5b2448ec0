import { getAvailabilityKey, TIME_SLOTS, WEEKDAYS } from '../common/index.js';

const ALL_SLOTS = WEEKDAYS.flatMap((weekday) => TIME_SLOTS.map((slot) => ({ weekday, slot })));

function getSlotsOnlyIn(keys, otherKeys) {
  return ALL_SLOTS.filter(({ weekday, slot }) => {
    const key = getAvailabilityKey(weekday, slot);
    return keys.includes(key) && !otherKeys.includes(key);
  });
}

/** Returns the `{ weekday, slot }` pairs to add and to remove to turn `savedKeys` into `newKeys`. */
export function diffAvailability(savedKeys, newKeys) {
  return {
    addedSlots: getSlotsOnlyIn(newKeys, savedKeys),
    removedSlots: getSlotsOnlyIn(savedKeys, newKeys),
  };
}

/** Returns `savedKeys` with `edits` applied. `edits` maps an availability key to a boolean. */
export function applyAvailabilityEdits(savedKeys, edits) {
  return ALL_SLOTS.map(({ weekday, slot }) => getAvailabilityKey(weekday, slot)).filter(
    (key) => edits[key] ?? savedKeys.includes(key),
  );
}
