import { createFactories } from '../factories.js';
import { NOW } from './dependencies.js';
import { db } from './project.js';

export { QR_SECRET } from '../factories.js';
export { getPointNorthOf, SEVILLA } from '../records.js';
export { createCaller, createDependencies, NOW } from './dependencies.js';
export { auth, clearEmulators, db, projectId } from './project.js';

export const { addRider, addMotorcycle, addRide, addParticipation } = createFactories(
  db,
  () => NOW,
);
