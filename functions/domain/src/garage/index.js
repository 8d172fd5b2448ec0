export * from './availability.js';
export * from './makes.js';
export * from './motorcycle.js';
export * from './primaryMotorcycle.js';
export * from './searchGarage.js';
