import { useQuery } from '@tanstack/react-query';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

export const RIDER_LISTS_KEY = ['riderLists'];

/** Returns the query of the discoverable riders with whom I have finished a ride. */
export function useCoRiders() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useQuery({
    queryKey: [...RIDER_LISTS_KEY, 'coRiders'],
    queryFn: () => api.riders.fetchCoRiders(profileId),
  });
}
