export {
  buildMotorcycle,
  buildParticipation,
  buildProfile,
  buildRide,
  getPointNorthOf,
  SEVILLA,
} from '../records.js';
export { createSubscription } from './createFakeApi.js';
export { pressButton } from './pressButton.js';
export { flushUpdates, renderScreen, setOffline } from './renderScreen.js';
