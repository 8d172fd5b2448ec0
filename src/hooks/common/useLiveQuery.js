import { hashKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useLatestRef } from './useLatestRef.js';

/**
 * Keeps the cache entry `queryKey` current with `subscribe(onData, onError)`, which returns its
 * unsubscribe function and restarts when the key changes. `data` is undefined until the cache or
 * the server has a value, and keeps its last value after an error.
 */
export function useLiveQuery({ queryKey, subscribe, enabled = true, meta }) {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: skipToken, meta });
  const optionsRef = useLatestRef({ queryKey, subscribe });
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState(null);
  const subscriptionId = enabled ? hashKey([queryKey, retryCount]) : null;

  useEffect(() => {
    if (subscriptionId === null) return undefined;
    const options = optionsRef.current;
    const unsubscribe = options.subscribe(
      (newData) => queryClient.setQueryData(options.queryKey, newData),
      (error) => setFailure({ subscriptionId, error }),
    );
    return () => {
      unsubscribe();
      setFailure(null);
    };
  }, [subscriptionId, optionsRef, queryClient]);

  const refetch = useCallback(() => setRetryCount((count) => count + 1), []);
  return {
    data,
    error: failure?.subscriptionId === subscriptionId ? failure.error : null,
    refetch,
  };
}
