import { createAccountApi } from './accountApi.js';
import { createConnectionApi } from './connectionApi.js';
import { createGarageApi } from './garageApi.js';
import { createMeApi } from './meApi.js';
import { createNearbyApi } from './nearbyApi.js';
import { createNotificationsApi } from './notificationsApi.js';
import { createOrganiserApi } from './organiserApi.js';
import { createProfileApi } from './profileApi.js';
import { createRideDayApi } from './rideDayApi.js';
import { createRidersApi } from './ridersApi.js';
import { createRidesApi } from './ridesApi.js';
import { createSessionApi } from './sessionApi.js';
import { createClient } from './client.js';

export function createApi(firebase) {
  const reachabilityListeners = new Set();
  const client = createClient(firebase, (isReachable) => {
    reachabilityListeners.forEach((listener) => listener(isReachable));
  });

  return {
    account: createAccountApi(client),
    connection: createConnectionApi(client, reachabilityListeners),
    garage: createGarageApi(client),
    me: createMeApi(client),
    nearby: createNearbyApi(client),
    notifications: createNotificationsApi(client),
    organiser: createOrganiserApi(client),
    profile: createProfileApi(client),
    rideDay: createRideDayApi(client),
    riders: createRidersApi(client),
    rides: createRidesApi(client),
    session: createSessionApi(client),
  };
}
