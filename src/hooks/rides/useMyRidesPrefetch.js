import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useServices } from '../common/useServices.js';
import { getParticipantsKey, getStopsKey } from './rideCache.js';

const PREFETCHED_RIDE_COUNT = 5;

/** Caches the stops and participants of the first of `myRides`, so that they open offline. */
export function useMyRidesPrefetch(myRides) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    const upcomingRides = myRides.filter(
      ({ ride, participation }) =>
        participation.joinedAt !== null &&
        (ride.status === 'scheduled' || ride.status === 'started'),
    );
    for (const { ride } of upcomingRides.slice(0, PREFETCHED_RIDE_COUNT)) {
      const scope = { rideId: ride.id, isDiscoverableOnly: false };
      queryClient.prefetchQuery({
        queryKey: getStopsKey(ride.id),
        queryFn: () => api.rides.fetchStops(ride.id),
      });
      queryClient.prefetchQuery({
        queryKey: getParticipantsKey(scope),
        queryFn: () => api.rides.fetchParticipants(scope),
      });
    }
  }, [myRides, isOffline, api, queryClient]);
}
