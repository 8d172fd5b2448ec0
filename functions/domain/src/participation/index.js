export * from './participationRules.js';
export * from './participationSchemas.js';
