import { SEARCH_RADIUS_KM } from '@rafaga/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../common/useServices.js';
import { useBlockedIds } from '../riders/useBlockedIds.js';
import { NEAREST_RIDE_KEY } from './rideCache.js';

/** Returns the query of the nearest ride beyond the radius of `criteria`; `data` is null with none. */
export function useNearestRide(criteria) {
  const { api } = useServices();
  const excludedOrganiserIds = [...useBlockedIds()];
  return useQuery({
    queryKey: [...NEAREST_RIDE_KEY, criteria, excludedOrganiserIds],
    queryFn: () =>
      api.nearby.fetchNearestRide({ ...criteria, excludedOrganiserIds, now: Date.now() }),
    enabled: criteria.radiusKm < SEARCH_RADIUS_KM.max,
    meta: { isTransient: true },
  });
}
