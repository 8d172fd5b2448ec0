export * from './findNearestLocality.js';
export { getLocalityById } from './localityTable.js';
export * from './nameWords.js';
export * from './searchLocalities.js';
