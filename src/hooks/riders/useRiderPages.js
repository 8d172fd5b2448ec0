import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useIsOffline } from '../common/useIsOffline.js';
import { useProfileId } from '../common/useProfileId.js';
import { useBlockedIds } from './useBlockedIds.js';

/**
 * Pages through `fetchPage(cursor)`, which returns `{ riders, nextCursor }`. `data` holds the
 * loaded riders except me and blocked ones; while that leaves none, the next page loads by itself.
 */
export function useRiderPages({ fetchPage, loadsAllPages = false, ...queryOptions }) {
  const profileId = useProfileId();
  const blockedIds = useBlockedIds();
  const isOffline = useIsOffline();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });

  const riders = useMemo(
    () =>
      data?.pages
        .flatMap((page) => page.riders)
        .filter(({ id }) => id !== profileId && !blockedIds.has(id)),
    [data, profileId, blockedIds],
  );

  const canLoadMore = hasNextPage && !isFetching && !isOffline && !error;
  const needsNextPage = canLoadMore && (loadsAllPages || riders.length === 0);
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, riders, fetchNextPage]);

  return {
    data: riders,
    error,
    refetch,
    isComplete: data !== undefined && !hasNextPage,
    isTruncated: data?.pages.at(-1).isTruncated === true,
    loadMore: () => canLoadMore && fetchNextPage(),
  };
}
