export * from './coParticipantSchema.js';
export * from './rankRiders.js';
export * from './reportSchema.js';
export * from './riderDistance.js';
export * from './riderFilters.js';
