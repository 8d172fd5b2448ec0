import { z } from 'zod';
import { RIDING_STYLES } from './enumerations.js';
import { createLineSchema, pointSchema } from './schemas.js';

export const DISPLAY_NAME_LENGTH = { minLength: 2, maxLength: 40 };

const displayNameSchema = createLineSchema(DISPLAY_NAME_LENGTH);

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

/** The fields of onboarding and Edit profile. The output is what the app writes. */
export const profileFormSchema = z
  .object({
    displayName: displayNameSchema,
    home: z.object({ id: z.string(), name: z.string() }, 'required'),
    ridingStyle: z.enum(RIDING_STYLES),
    garagePoint: pointSchema.nullable(),
    discoverable: z.boolean(),
  })
  .transform(({ home, ...fields }) => ({
    ...fields,
    homeLocality: home.name,
    homeLocalityId: home.id,
  }));
