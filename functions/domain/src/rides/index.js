export * from './rideEstimates.js';
export * from './rideFields.js';
export * from './rideSchema.js';
export * from './rideTime.js';
export * from './typedDuration.js';
