export * from './deployment.js';
export * from './enumerations.js';
export * from './profile.js';
export * from './record.js';
export * from './schemas.js';
export * from './time.js';
export * from './typedNumber.js';
