import { SEARCH_RADIUS_KM } from '@rafaga/domain';
import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToSignOut } from './sessionStore.js';

/** `originKind` is `garage`, `position` or `locality`. A null `localityId` means the home locality. */
const DEFAULT_FILTERS = {
  originKind: 'garage',
  localityId: null,
  radiusKm: SEARCH_RADIUS_KM.default,
  windowId: 'thisWeek',
  tags: [],
};

export const useRideFilterStore = createPersistedStore('rideFilters', DEFAULT_FILTERS);

export function setRideFilters(changes) {
  useRideFilterStore.setState(changes);
}

/** Tags stay sorted, so that one selection has one cache key. */
export function toggleRideTag(tag) {
  useRideFilterStore.setState(({ tags }) => ({
    tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag].sort(),
  }));
}

subscribeToSignOut(() => setRideFilters(DEFAULT_FILTERS));
