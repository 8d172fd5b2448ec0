import { idSchema, rideIdInputSchema } from '../common/index.js';

export const setRideMotorcycleSchema = rideIdInputSchema.extend({ motorcycleId: idSchema });
