import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

export const OUTGOING_BLOCKS_KEY = ['blocks', 'outgoing'];

/** Returns the live query of the blocks that I created. */
export function useOutgoingBlocks() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: OUTGOING_BLOCKS_KEY,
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
