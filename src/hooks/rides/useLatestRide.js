import { skipToken, useQuery } from '@tanstack/react-query';
import { getLatestRide, getRideKey } from './rideCache.js';
import { useIsJoined } from './useMembership.js';

/** Returns a search result, or the later revision that a listener or a response has cached. */
export function useLatestRide(listedRide) {
  const isJoined = useIsJoined(listedRide.id);
  const { data: cachedRide } = useQuery({
    queryKey: getRideKey(listedRide.id),
    queryFn: skipToken,
    meta: { isEssential: isJoined },
  });
  return getLatestRide(listedRide, cachedRide);
}
