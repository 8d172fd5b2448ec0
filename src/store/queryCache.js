import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';

/** Android reads at most 2 MB per entry, and a UTF-16 code unit takes at most 3 bytes in UTF-8. */
export const MAX_CACHE_LENGTH = 600_000;

const STALE_TIME_MS = 30_000;

export function createQueryClient(onError) {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    defaultOptions: {
      // `always` makes an offline request fail instead of pausing, so that no spinner is left running.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

function compareRetention(first, second) {
  const getPriority = (query) => (query.meta?.isEssential ? 1 : 0);
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** A failed refetch keeps its data, and is stored as a success with the time of that data. */
function withoutError(query) {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the queries that fit `MAX_CACHE_LENGTH`: `meta.isEssential` ones first, then the newest. */
export function serializeCache(persistedClient) {
  const queries = [];
  let totalLength = 0;
  for (const query of persistedClient.clientState.queries
    .map(withoutError)
    .sort(compareRetention)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Returns the options of `persistQueryClient`. A query with `meta.isTransient` is not stored. */
export function createPersistOptions({ storage, storageKey }) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: storageKey,
      throttleTime: 250,
      serialize: serializeCache,
    }),
    buster: '1',
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}
