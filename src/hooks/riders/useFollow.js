import { useQueryClient } from '@tanstack/react-query';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { FOLLOW_LISTS_KEY } from './useFollowLists.js';

/** `isFollowing` changes at the tap, and changes back if the write fails. */
export function useFollow(followeeId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const follow = { followerId: useProfileId(), followeeId };
  const queryKey = ['isFollowing', followeeId];

  const { data: isStoredFollow = false } = useLiveQuery({
    queryKey,
    subscribe: (onData, onError) => api.riders.subscribeToIsFollowing(follow, onData, onError),
  });

  const mutation = useOnlineMutation({
    namespace: 'riders',
    // One scope sends quick successive taps in order.
    scope: { id: `follow-${followeeId}` },
    mutationFn: (shouldFollow) =>
      shouldFollow ? api.riders.followRider(follow) : api.riders.unfollowRider(follow),
    onSuccess(_, shouldFollow) {
      queryClient.setQueryData(queryKey, shouldFollow);
      queryClient.invalidateQueries({ queryKey: FOLLOW_LISTS_KEY });
    },
  });

  const isFollowing = mutation.isPending ? mutation.variables : isStoredFollow;
  return { isFollowing, toggleFollow: () => mutation.mutate(!isFollowing) };
}
