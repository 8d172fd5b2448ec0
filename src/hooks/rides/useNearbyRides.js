import { HOUR_MS, isRideListed } from '@rafaga/domain';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useNow } from '../common/useNow.js';
import { useServices } from '../common/useServices.js';
import { useBlockedIds } from '../riders/useBlockedIds.js';
import { NEARBY_RIDES_KEY } from './rideCache.js';

/** An older result is still shown while it reloads, but does not prove that no ride exists. */
const MAX_RESULT_AGE_MS = HOUR_MS;

/** Returns the data of the most recent search that found rides, whatever its criteria. */
function findLastSearchData(queryClient) {
  const [lastState] = queryClient
    .getQueryCache()
    .findAll({ queryKey: NEARBY_RIDES_KEY })
    .map(({ state }) => state)
    .filter(({ data }) => data?.pages[0].rides.length > 0)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return lastState?.data;
}

/** A ride that was edited between two page loads can be in both pages. */
function getDistinctRides(pages) {
  const entries = pages.flatMap((page) => page.rides).map((ride) => [ride.id, ride]);
  return [...new Map(entries).values()];
}

/**
 * Searches rides by `criteria`, nearest first. `rides` is undefined until there is a result.
 * Offline with no result for these criteria, it holds the last search and `isLastSearch` is true.
 * A stale result loads again when `isActive` becomes true.
 */
export function useNearbyRides(criteria, { isActive, loadsAllPages }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const blockedIds = useBlockedIds();
  const now = useNow();
  const { data, dataUpdatedAt, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [...NEARBY_RIDES_KEY, criteria],
      queryFn: ({ pageParam }) =>
        api.nearby.fetchRidePage({ ...criteria, now: Date.now(), cursor: pageParam }),
      initialPageParam: null,
      getNextPageParam: (lastPage) => lastPage.nextCursor,
      enabled: isActive && criteria !== null,
    });

  const lastSearchData = !data && isOffline ? findLastSearchData(queryClient) : undefined;
  const pages = (data ?? lastSearchData)?.pages;
  const rides = useMemo(() => {
    const isVisible = (ride) => isRideListed(ride, now) && !blockedIds.has(ride.organiserId);
    return pages && getDistinctRides(pages).filter(isVisible);
  }, [pages, now, blockedIds]);

  // The end of the list can be reached during a reload, so the request is kept until it can run.
  const [pagesAtListEnd, setPagesAtListEnd] = useState(null);
  // After a failed reload the cursor belongs to an outdated result, which must not be extended.
  const canLoadMore = hasNextPage && !isFetching && !isOffline && !error;
  const needsNextPage =
    canLoadMore && (loadsAllPages || rides.length === 0 || pagesAtListEnd === pages);
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, pages, fetchNextPage]);

  const isOutdated = isFetching && now - dataUpdatedAt > MAX_RESULT_AGE_MS;
  return {
    rides,
    error,
    isLastSearch: lastSearchData !== undefined,
    isComplete: data !== undefined && !hasNextPage && !isOutdated,
    hasNextPage,
    loadMore: () => setPagesAtListEnd(pages),
    refetch: () => criteria && refetch(),
  };
}
