import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns the live query of the blocks that I created. */
export function useOutgoingBlocks() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: ['blocks', 'outgoing'],
    subscribe: (onData, onError) =>
      api.riders.subscribeToOutgoingBlocks(profileId, onData, onError),
    meta: { isEssential: true },
  });
}

/** Returns the live query of the blocks that other riders created against me. */
export function useIncomingBlocks() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: ['blocks', 'incoming'],
    subscribe: (onData, onError) =>
      api.riders.subscribeToIncomingBlocks(profileId, onData, onError),
    meta: { isEssential: true },
  });
}
