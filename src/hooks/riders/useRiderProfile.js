import { useQuery } from '@tanstack/react-query';
import { useServices } from '../common/useServices.js';

/** `data` is `{ profile, motorcycles, availabilityKeys }`, or null for a hidden profile. */
export function useRiderProfile({ profileId, rideId = null, isBlockedPair = false }) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['riderProfile', profileId, rideId],
    queryFn: () => api.riders.fetchRiderProfile({ profileId, rideId }),
    enabled: !isBlockedPair,
    staleTime: 0,
  });
}
