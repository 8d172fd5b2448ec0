import { MAX_CACHE_LENGTH, serializeCache } from './queryCache.js';

const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;
const LARGE_DATA = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);

function buildQuery(name, { meta, ...state }) {
  return { queryKey: [name], meta, state: { status: 'success', dataUpdatedAt: 1, ...state } };
}

const serializeQueries = (queries) => serializeCache({ clientState: { queries } });
const getStoredQueries = (queries) => JSON.parse(serializeQueries(queries)).clientState.queries;

test('drops the oldest query when the cache is full', () => {
  const older = buildQuery('older', { data: LARGE_DATA, dataUpdatedAt: 1 });
  const newer = buildQuery('newer', { data: LARGE_DATA, dataUpdatedAt: 2 });

  expect(getStoredQueries([older, newer]).map(({ queryKey }) => queryKey)).toEqual([['newer']]);
});

test('keeps an essential query before a newer one', () => {
  const essential = buildQuery('essential', { data: LARGE_DATA, meta: { isEssential: true } });
  const newer = buildQuery('newer', { data: LARGE_DATA, dataUpdatedAt: 2 });

  expect(getStoredQueries([newer, essential]).map(({ queryKey }) => queryKey)).toEqual([
    ['essential'],
  ]);
});

test('keeps the leading pages of a list that is longer than the cache', () => {
  const pages = ['a', 'b', 'c', 'd', 'e', 'f'].map((text) => text.repeat(MAX_CACHE_LENGTH / 5));
  const query = buildQuery('rides', { data: { pages, pageParams: [null, 1, 2, 3, 4, 5] } });

  const { data } = getStoredQueries([query])[0].state;

  expect(data).toEqual({ pages: pages.slice(0, 2), pageParams: [null, 1] });
});

test("stays under Android's limit for one entry with three-byte characters", () => {
  const queries = Array.from({ length: 500 }, (_, index) =>
    buildQuery(`query-${index}`, { data: '€'.repeat(10_000) }),
  );

  expect(new TextEncoder().encode(serializeQueries(queries)).length).toBeLessThan(
    ANDROID_ENTRY_LIMIT_BYTES,
  );
});

test('stores the data of a query whose refetch failed', () => {
  const query = buildQuery('rides', {
    data: ['ronda'],
    status: 'error',
    error: { reason: 'network' },
  });

  expect(getStoredQueries([query])[0].state).toMatchObject({
    data: ['ronda'],
    status: 'success',
    error: null,
  });
});
