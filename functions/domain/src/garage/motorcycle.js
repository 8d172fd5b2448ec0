import { z } from 'zod';
import {
  createLineSchema,
  MOTORCYCLE_COLORS,
  MOTORCYCLE_TYPES,
  parseTypedNumber,
} from '../common/index.js';
import { normalizeMake } from './makes.js';

export const MOTORCYCLE_TEXT_LENGTH = { minLength: 1, maxLength: 40 };
export const DISPLACEMENT_RANGE = { minCc: 50, maxCc: 2500 };
export const ELECTRIC_CC = 0;

const DISPLACEMENT_UNITS = ['cc', 'cc.', 'c.c.', 'c.c', 'cm3', 'cm³'];

/** Returns `{ cc }` as an integer, or `{ error }` with the key of the message. */
function parseDisplacement(text) {
  const { value, error } = parseTypedNumber(text, { units: DISPLACEMENT_UNITS });
  if (error) return { error };
  if (value === ELECTRIC_CC) return { cc: ELECTRIC_CC };

  const cc = Math.round(value);
  const isInRange = cc >= DISPLACEMENT_RANGE.minCc && cc <= DISPLACEMENT_RANGE.maxCc;
  return isInRange ? { cc } : { error: 'out-of-range' };
}

const displacementSchema = z.string('required').transform((text, context) => {
  const { cc, error } = parseDisplacement(text);
  if (error) context.addIssue({ code: 'custom', message: error });
  return cc;
});

const descriptionSchema = z.object({
  type: z.enum(MOTORCYCLE_TYPES, 'required'),
  color: z.enum(MOTORCYCLE_COLORS, 'required'),
  make: createLineSchema(MOTORCYCLE_TEXT_LENGTH).transform(normalizeMake),
  model: createLineSchema(MOTORCYCLE_TEXT_LENGTH),
  isPrimary: z.boolean(),
});

/** Parses the form's values into `{ type, color, make, model, cc, isPrimary }`. */
export const motorcycleFormSchema = z
  .discriminatedUnion('isElectric', [
    descriptionSchema.extend({ isElectric: z.literal(true) }),
    descriptionSchema.extend({ isElectric: z.literal(false), displacement: displacementSchema }),
  ])
  .transform(({ isElectric, displacement, ...description }) => ({
    ...description,
    cc: isElectric ? ELECTRIC_CC : displacement,
  }));

/** Returns the fields of `motorcycle` that profiles and participations store, or null for none. */
export function toMotorcycleCopy(motorcycle) {
  if (!motorcycle) return null;
  const { id, type, make, model, cc, color } = motorcycle;
  return { id, type, make, model, cc, color };
}
