import { invalidateRideSearches, storeRide } from '../rides/rideCache.js';

/** Stores the ride that a callable returned, and reloads the lists that it may enter or leave. */
export function storeRideChange(queryClient, ride) {
  storeRide(queryClient, ride);
  invalidateRideSearches(queryClient);
}
