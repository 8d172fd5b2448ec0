import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns the live query of a rider's availability: `data` is an array of keys such as `5_morning`. */
export function useAvailability(profileId) {
  const { api } = useServices();
  const isMine = profileId === useProfileId();
  return useLiveQuery({
    queryKey: ['availability', profileId],
    subscribe: (onData, onError) => api.me.subscribeToAvailability(profileId, onData, onError),
    meta: { isEssential: isMine },
  });
}
