import { createPersistedStore } from './createPersistedStore.js';

/** Holds the ride of a link or notification until the rider has signed in and has a profile. */
export const useRideLinkStore = createPersistedStore('ride-link', { rideId: null });

export function setLinkedRideId(rideId) {
  useRideLinkStore.setState({ rideId });
}
