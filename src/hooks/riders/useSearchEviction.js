import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RIDER_LISTS_KEY } from './useCoRiders.js';

export const RIDER_SEARCHES_KEY = [...RIDER_LISTS_KEY, 'search'];

const MAX_PREVIOUS_SEARCH_COUNT = 5;

/**
 * Evicts the oldest rider searches whenever `filters` changes. Typing creates many, and they would
 * push ride lists out of the bounded offline cache.
 */
export function useSearchEviction(filters) {
  const queryCache = useQueryClient().getQueryCache();
  useEffect(() => {
    queryCache
      .findAll({ queryKey: RIDER_SEARCHES_KEY, type: 'inactive' })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_PREVIOUS_SEARCH_COUNT)
      .forEach((query) => queryCache.remove(query));
  }, [filters, queryCache]);
}
