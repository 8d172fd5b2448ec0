import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { useRiderPages } from './useRiderPages.js';

export const FOLLOW_LISTS_KEY = ['followLists'];

/** Returns the paged riders of `kind`, `followers` or `following`, newest first. */
export function useFollowList(kind, { loadsAllPages } = {}) {
  const { api } = useServices();
  const profileId = useProfileId();
  return useRiderPages({
    queryKey: [...FOLLOW_LISTS_KEY, kind],
    fetchPage: (cursor) => api.riders.fetchFollowPage(profileId, { kind, cursor }),
    staleTime: 0,
    loadsAllPages,
  });
}

/** Returns `{ followers, following }`, undefined until counted. Each focus counts again. */
export function useFollowCounts() {
  const { api } = useServices();
  const profileId = useProfileId();
  const { data, refetch } = useQuery({
    queryKey: [...FOLLOW_LISTS_KEY, 'counts'],
    queryFn: () => api.riders.fetchFollowCounts(profileId),
  });

  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return data;
}
