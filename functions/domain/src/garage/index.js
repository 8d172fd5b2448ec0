export * from './makes.js';
export * from './motorcycle.js';
export * from './primaryMotorcycle.js';
