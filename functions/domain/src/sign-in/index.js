export * from './signIn.js';
