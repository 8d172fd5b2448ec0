export * from './getLegalDocument.js';
