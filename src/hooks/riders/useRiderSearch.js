import { useFocusEffect } from '@react-navigation/native';
import { GARAGE_NEARBY_RADIUS_KM, hasRiderFilters, MINUTE_MS, rankRiders } from '@rafaga/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useServices } from '../common/useServices.js';
import { useBlockedIds } from './useBlockedIds.js';
import { RIDER_LISTS_KEY, useCoRiders } from './useCoRiders.js';
import { useHomePoint } from './useHomePoint.js';
import { useRiderPages } from './useRiderPages.js';
import { RIDER_SEARCHES_KEY, useSearchEviction } from './useSearchEviction.js';
import { useVisibleRiders } from './useVisibleRiders.js';
import { withCoRiderStatus } from './withCoRiderStatus.js';

const NEARBY_RIDERS_KEY = [...RIDER_LISTS_KEY, 'nearby'];

/** A tab stays mounted, so returning to it would otherwise never refresh its lists. */
function useRefetchOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const predicate = (query) => query.isStaleByTime(MINUTE_MS);
      queryClient.refetchQueries(
        { queryKey: RIDER_LISTS_KEY, type: 'active', predicate },
        { cancelRefetch: false },
      );
    }, [queryClient]),
  );
}

/** A cached co-rider whom a complete search did not find is no longer discoverable. */
function keepFoundRiders(coRiders, foundRiders) {
  const foundIds = new Set(foundRiders.map(({ id }) => id));
  return coRiders.filter(({ id }) => foundIds.has(id));
}

/**
 * Returns the `known` and `others` sections of the Riders tab, and `pages`, their loading
 * state. With no filter it lists garages near mine; otherwise it searches from `searchPoint`.
 */
export function useRiderSearch(filters, searchPoint) {
  const { api } = useServices();
  const homePoint = useHomePoint();
  const blockedIds = useBlockedIds();
  const coRidersQuery = useCoRiders();
  useRefetchOnFocus();

  const isSearching = hasRiderFilters(filters);
  const origin = (isSearching && searchPoint) || homePoint;
  const radiusKm = isSearching ? filters.radiusKm : GARAGE_NEARBY_RADIUS_KM;
  const criteria = { ...filters, origin, radiusKm };
  const pages = useRiderPages({
    queryKey: [...(isSearching ? RIDER_SEARCHES_KEY : NEARBY_RIDERS_KEY), criteria],
    fetchPage: (cursor) => api.nearby.fetchRiderPage({ ...criteria, cursor }),
    staleTime: 0,
  });
  useSearchEviction(filters);

  const hasAllMatches = isSearching && pages.isComplete && !pages.isTruncated;
  const { known, others } = useMemo(() => {
    const coRiders = coRidersQuery.data ?? [];
    const foundRiders = pages.data ?? [];
    return rankRiders({
      coRiders: hasAllMatches ? keepFoundRiders(coRiders, foundRiders) : coRiders,
      foundRiders,
      filters,
      origin,
      homePoint,
      excludedIds: blockedIds,
    });
  }, [coRidersQuery.data, pages.data, hasAllMatches, filters, origin, homePoint, blockedIds]);

  // A search with pages left cannot tell whether a co-rider that it lacks is hidden or further away.
  const hasPartialMatches = isSearching && pages.data !== undefined && !hasAllMatches;
  const visibleCoRiders = useVisibleRiders(known, { isEnabled: hasPartialMatches });

  return {
    known: visibleCoRiders,
    others,
    isSearching,
    radiusKm,
    pages: withCoRiderStatus(pages, coRidersQuery),
  };
}
