import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { storeRide } from '../rides/rideCache.js';
import { useMyRides } from '../rides/useMyRides.js';
import { getCheckInCodeOptions } from './useCheckInCode.js';

/** Returns the current rides that I guide, and caches each one for Ride detail and Show QR. */
function useGuidedRides() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  const { data: rides } = useLiveQuery({
    queryKey: ['guidedRides'],
    subscribe: (onData, onError) => api.rideDay.subscribeToGuidedRides(profileId, onData, onError),
    meta: { isTransient: true },
  });

  useEffect(() => {
    rides?.forEach((ride) => storeRide(queryClient, ride));
  }, [rides, queryClient]);

  return rides ?? [];
}

/** Caches the codes of the current rides that I organise or guide, so that they open offline. */
export function useCheckInCodePrefetch() {
  const { api } = useServices();
  const profileId = useProfileId();
  const guidedRides = useGuidedRides();
  const organisedRides = useMyRides()
    .map(({ ride }) => ride)
    .filter((ride) => ride.organiserId === profileId);
  const rides = [...organisedRides, ...guidedRides];
  useQueries({ queries: rides.map((ride) => getCheckInCodeOptions(api, ride, profileId)) });
}
