import { useQuery } from '@tanstack/react-query';
import { useServices } from '../common/useServices.js';

/** Returns the cached `riders`. While `isEnabled`, it reads them again and omits those now hidden. */
export function useVisibleRiders(riders, { isEnabled }) {
  const { api } = useServices();
  const profileIds = riders.map(({ id }) => id);
  const { data: visibleIds = profileIds } = useQuery({
    queryKey: ['visibleRiderIds', profileIds],
    queryFn: () => api.riders.fetchVisibleProfileIds(profileIds),
    enabled: isEnabled && riders.length > 0,
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  });
  return riders.filter(({ id }) => visibleIds.includes(id));
}
