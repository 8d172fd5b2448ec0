import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';

/** Android reads at most 2 MB per entry, and a UTF-16 code unit takes at most 3 bytes in UTF-8. */
export const MAX_CACHE_LENGTH = 600_000;

/** One long list must leave room for the other screens. */
const MAX_PAGES_LENGTH = MAX_CACHE_LENGTH / 2;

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

/** Keeps the first page of a paged query, and the following ones that fit `MAX_PAGES_LENGTH`. */
function withLeadingPages(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;

  let pageCount = 0;
  let totalLength = 0;
  for (const page of pages) {
    totalLength += JSON.stringify(page).length;
    if (pageCount > 0 && totalLength > MAX_PAGES_LENGTH) break;
    pageCount += 1;
  }
  const data = { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
  return { ...query, state: { ...query.state, data } };
}

/** Keeps the queries that fit `MAX_CACHE_LENGTH`: `meta.isEssential` ones first, then the newest. */
export function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries.map(withoutError).map(withLeadingPages);
  const queries = [];
  let totalLength = 0;
  for (const query of candidates.sort(compareRetention)) {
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
