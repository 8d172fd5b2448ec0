import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToSignOut } from './sessionStore.js';

const MAX_RECENT_COUNT = 5;

export const useRecentLocalitiesStore = createPersistedStore('recent-localities', {
  localityIds: [],
});

export function addRecentLocality(localityId) {
  useRecentLocalitiesStore.setState(({ localityIds }) => ({
    localityIds: [...new Set([localityId, ...localityIds])].slice(0, MAX_RECENT_COUNT),
  }));
}

subscribeToSignOut(() => useRecentLocalitiesStore.setState({ localityIds: [] }));
