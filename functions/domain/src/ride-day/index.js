export * from './checkInCode.js';
export * from './lifecycle.js';
export * from './position.js';
export * from './schemas.js';
