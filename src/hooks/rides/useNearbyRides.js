import { isRideListed } from '@rafaga/domain';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useNow } from '../common/useNow.js';
import { useServices } from '../common/useServices.js';
import { useBlockedIds } from '../riders/useBlockedIds.js';
import { NEARBY_RIDES_KEY } from './rideCache.js';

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
  const { data, error, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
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

  const canLoadMore = hasNextPage && !isFetching && !isOffline;
  const needsNextPage = canLoadMore && !error && (loadsAllPages || rides.length === 0);
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, pages, fetchNextPage]);

  return {
    rides,
    error,
    isLastSearch: lastSearchData !== undefined,
    isComplete: data !== undefined && !hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => canLoadMore && fetchNextPage(),
    refetch: () => criteria && refetch(),
  };
}
