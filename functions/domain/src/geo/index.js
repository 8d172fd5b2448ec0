export { getCoveringCells } from './cellCover.js';
export { getDistanceKm } from './distance.js';
export { getApproximatePoint, getGeohashFields } from './geohash.js';
export * from './radiusSteps.js';
export * from './rideListing.js';
export * from './rideWindow.js';
export * from './timeZone.js';
