import { rideIdInputSchema, setRideMotorcycleSchema } from '@rafaga/domain';
import { defineCallable } from '../common/defineCallable.js';
import { joinRide as handleJoinRide } from './joinRide.js';
import { leaveRide as handleLeaveRide } from './leaveRide.js';
import { setRideMotorcycle as handleSetRideMotorcycle } from './setRideMotorcycle.js';

export const joinRide = defineCallable(rideIdInputSchema, handleJoinRide);
export const leaveRide = defineCallable(rideIdInputSchema, handleLeaveRide);
export const setRideMotorcycle = defineCallable(setRideMotorcycleSchema, handleSetRideMotorcycle);
