export * from './levels.js';
export * from './points.js';
export { getCurrentStreak } from './streak.js';
