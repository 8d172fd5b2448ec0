import {
  removeParticipantInputSchema,
  rideIdInputSchema,
  rideInputSchema,
  rideUpdateInputSchema,
} from '@rafaga/domain';
import { defineCallable } from '../common/defineCallable.js';
import { cancelRide as handleCancelRide } from './cancelRide.js';
import { createRide as handleCreateRide } from './createRide.js';
import { removeParticipant as handleRemoveParticipant } from './removeParticipant.js';
import { resignGuideRole as handleResignGuideRole } from './resignGuideRole.js';
import { updateRide as handleUpdateRide } from './updateRide.js';

export const createRide = defineCallable(rideInputSchema, handleCreateRide);
export const updateRide = defineCallable(rideUpdateInputSchema, handleUpdateRide);
export const cancelRide = defineCallable(rideIdInputSchema, handleCancelRide);
export const removeParticipant = defineCallable(
  removeParticipantInputSchema,
  handleRemoveParticipant,
);
export const resignGuideRole = defineCallable(rideIdInputSchema, handleResignGuideRole);
