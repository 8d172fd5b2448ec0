import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { mergeOrganisedRides } from '../../utils/myRides.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { useMyRides } from '../rides/useMyRides.js';

// A refetch reloads every cached page, so the preview has an entry that never grows past one.
const PREVIEW_KEY = ['organisedRides', 'preview'];
const LIST_KEY = ['organisedRides', 'list'];

/** Returns the infinite query of the rides that I organise. Current and queued ones are live. */
export function useOrganisedRides({ isPreview = false } = {}) {
  const { api } = useServices();
  const profileId = useProfileId();
  const queryClient = useQueryClient();
  const currentRides = useMyRides()
    .map(({ ride }) => ride)
    .filter((ride) => ride.organiserId === profileId);
  const query = useInfiniteQuery({
    queryKey: isPreview ? PREVIEW_KEY : LIST_KEY,
    queryFn: ({ pageParam }) => api.me.fetchOrganisedRidePage(profileId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: () => queryClient.getQueryData(PREVIEW_KEY),
    initialDataUpdatedAt: () => queryClient.getQueryState(PREVIEW_KEY)?.dataUpdatedAt,
    select: ({ pages }) => pages.flatMap((page) => page.rides),
  });

  const isKnown = query.data !== undefined || currentRides.length > 0;
  const data = isKnown ? mergeOrganisedRides(currentRides, query.data ?? []) : undefined;
  return { ...query, data };
}
