export { getCellDistanceKm, splitCells } from './cellCover.js';
export { getDistanceKm } from './distance.js';
export {
  getApproximatePoint,
  getCellCenter,
  getGeohashFields,
  MAX_CELL_PRECISION,
} from './geohash.js';
export { projectRoute } from './projectRoute.js';
export * from './radiusSteps.js';
export * from './rideListing.js';
export * from './rideWindow.js';
export * from './timeZone.js';
