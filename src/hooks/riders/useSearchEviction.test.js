import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../../store/queryCache.js';
import { RIDER_LISTS_KEY } from './useCoRiders.js';
import { RIDER_SEARCHES_KEY, useSearchEviction } from './useSearchEviction.js';

const SEARCHED_NAMES = ['ana', 'bea', 'ciro', 'diego', 'eva', 'fran', 'gema'];
const OTHER_LIST_KEY = [...RIDER_LISTS_KEY, 'nearby'];

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(OTHER_LIST_KEY, [], { updatedAt: 1 });
  SEARCHED_NAMES.forEach((name, index) => {
    queryClient.setQueryData([...RIDER_SEARCHES_KEY, name], name, { updatedAt: 2 + index });
  });
  renderHook(() => useSearchEviction(null), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
});

test('keeps the five newest searches', () => {
  const searches = queryClient.getQueriesData({ queryKey: RIDER_SEARCHES_KEY });

  expect(searches.map(([, name]) => name)).toEqual(['ciro', 'diego', 'eva', 'fran', 'gema']);
});

test('keeps an older list that is not a search', () => {
  expect(queryClient.getQueryData(OTHER_LIST_KEY)).toEqual([]);
});
