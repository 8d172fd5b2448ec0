export const LANGUAGES = ['es', 'en'];
export const RIDING_STYLES = ['relaxed', 'moderate', 'sporty'];
export const RIDE_TAGS = ['curves', 'road', 'trail', 'trips', 'morning', 'night'];
export const MOTORCYCLE_TYPES = [
  'naked',
  'sport',
  'touring',
  'trail',
  'custom',
  'scooter',
  'classic',
  'other',
];
export const MOTORCYCLE_COLORS = ['blue', 'red', 'orange', 'yellow', 'green', 'silver', 'graphite'];

/** Weekday 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const TIME_SLOTS = ['morning', 'afternoon', 'evening'];

/** Returns the id of an availability document, which is also its key in `availabilitySlots`. */
export function getAvailabilityKey(weekday, slot) {
  return `${weekday}_${slot}`;
}
