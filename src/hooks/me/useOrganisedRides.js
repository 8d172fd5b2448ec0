import { useInfiniteQuery } from '@tanstack/react-query';
import { mergeOrganisedRides } from '../../utils/myRides.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { useMyRides } from '../rides/useMyRides.js';

/** Returns the infinite query of the rides that I organise. Current and queued ones are live. */
export function useOrganisedRides() {
  const { api } = useServices();
  const profileId = useProfileId();
  const currentRides = useMyRides()
    .map(({ ride }) => ride)
    .filter((ride) => ride.organiserId === profileId);
  const {
    data: pagedRides,
    error,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useInfiniteQuery({
    queryKey: ['organisedRides'],
    queryFn: ({ pageParam }) => api.me.fetchOrganisedRidePage(profileId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.rides),
  });

  const isKnown = pagedRides !== undefined || currentRides.length > 0;
  const data = isKnown ? mergeOrganisedRides(currentRides, pagedRides ?? []) : undefined;
  return { data, error, refetch, hasNextPage, isFetching, fetchNextPage };
}
