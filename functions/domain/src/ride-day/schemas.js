import { z } from 'zod';
import { pointSchema, rideIdInputSchema } from '../common/schemas.js';

/** `accuracy` is the radius of uncertainty in metres. */
const positionSchema = pointSchema.extend({ accuracy: z.number().min(0) });

export const startRideInputSchema = rideIdInputSchema.extend({ position: positionSchema });

export const checkInInputSchema = rideIdInputSchema
  .extend({ position: positionSchema.optional(), code: z.string().min(1).max(256).optional() })
  .refine(
    ({ position, code }) => (position === undefined) !== (code === undefined),
    'position-or-code',
  );
