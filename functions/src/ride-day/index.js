import { checkInInputSchema, FUNCTIONS_REGION, startRideInputSchema } from '@rafaga/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable } from '../common/defineCallable.js';
import { getDependencies } from '../common/dependencies.js';
import { checkIn as handleCheckIn } from './checkIn.js';
import { finishRides } from './finishRides.js';
import { startRide as handleStartRide } from './startRide.js';

export const startRide = defineCallable(startRideInputSchema, handleStartRide);
export const checkIn = defineCallable(checkInInputSchema, handleCheckIn);

export const finishRidesOnSchedule = onSchedule(
  { region: FUNCTIONS_REGION, schedule: 'every 10 minutes', timeoutSeconds: 540 },
  () => finishRides(getDependencies()),
);
