export { expect } from '@playwright/test';
export { QR_SECRET } from '../factories.js';
export { getPointNorthOf, SEVILLA } from '../records.js';
export { expectAccessible } from './accessibility.js';
export {
  addMotorcycle,
  addParticipation,
  addRide,
  addRider,
  addSampleData,
  auth,
  db,
  dependencies,
} from './backend.js';
export { callFake, readFake, relaunchApp, waitUntilStored } from './preview.js';
export { captureScreen, captureVariants } from './screenshots.js';
export { test } from './test.js';
