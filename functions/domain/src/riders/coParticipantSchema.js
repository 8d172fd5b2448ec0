import { z } from 'zod';
import { idSchema } from '../common/index.js';

export const coParticipantInputSchema = z.object({ rideId: idSchema, profileId: idSchema });
