import { useLiveQuery } from '../common/useLiveQuery.js';
import { useServices } from '../common/useServices.js';
import { getStopsKey } from './rideCache.js';
import { usePendingRides } from './usePendingRides.js';

/** Returns the live query of a ride's stops, in order. */
export function useRideStops(rideId) {
  const { api } = useServices();
  const pendingRide = usePendingRides().find(({ id }) => id === rideId);
  const query = useLiveQuery({
    queryKey: getStopsKey(rideId),
    subscribe: (onData, onError) => api.rides.subscribeToStops(rideId, onData, onError),
    enabled: !pendingRide,
  });
  return pendingRide ? { ...query, data: pendingRide.stops } : query;
}
