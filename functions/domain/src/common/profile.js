import { createLineSchema } from './schemas.js';

export const DISPLAY_NAME_LENGTH = { minLength: 2, maxLength: 40 };

export const displayNameSchema = createLineSchema(DISPLAY_NAME_LENGTH);

export const INITIAL_PROGRESS = {
  points: 0,
  level: 1,
  totalKm: 0,
  streakWeeks: 0,
  lastCheckInWeek: null,
  checkedInRideCount: 0,
  organisedRideCount: 0,
};

/** Fills in the server-written fields, which are absent until the creation trigger has run. */
export function withProfileDefaults(profile) {
  return { ...INITIAL_PROGRESS, primaryMotorcycle: null, ...profile };
}
