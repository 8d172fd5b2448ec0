import { useLiveQuery } from '../common/useLiveQuery.js';
import { useServices } from '../common/useServices.js';
import { getRideKey } from './rideCache.js';
import { useIsJoined } from './useMembership.js';
import { usePendingRides } from './usePendingRides.js';

/**
 * Returns the live query of a ride. `data` is null for an unknown ride, and has `isPending` while
 * its create is queued.
 */
export function useRide(rideId) {
  const { api } = useServices();
  const isJoined = useIsJoined(rideId);
  const pendingRide = usePendingRides().find(({ id }) => id === rideId);
  const query = useLiveQuery({
    queryKey: getRideKey(rideId),
    subscribe: (onData, onError) => api.rides.subscribeToRide(rideId, onData, onError),
    enabled: !pendingRide,
    meta: { isEssential: isJoined },
  });
  return pendingRide ? { ...query, data: pendingRide } : query;
}
