import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

export const HISTORY_KEY = ['history'];

const RECENT_RIDE_COUNT = 3;
const PAGE_SIZE = 20;

/** Returns the query of my latest checked-in rides, whose cost is the same for any history. */
export function useRecentHistory() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useQuery({
    queryKey: [...HISTORY_KEY, 'recent'],
    queryFn: () =>
      api.rideDay.fetchHistoryPage(profileId, { pageSize: RECENT_RIDE_COUNT, cursor: null }),
    select: (page) => page.rides,
  });
}

/** Returns the infinite query of my checked-in rides. `data` is the rides of the loaded pages. */
export function useHistory() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useInfiniteQuery({
    queryKey: [...HISTORY_KEY, 'pages'],
    queryFn: ({ pageParam }) =>
      api.rideDay.fetchHistoryPage(profileId, { pageSize: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.rides),
  });
}
