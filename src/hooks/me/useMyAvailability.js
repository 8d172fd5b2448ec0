import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns the live query of my availability: `data` is an array of keys such as `5_morning`. */
export function useMyAvailability() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: ['myAvailability'],
    subscribe: (onData, onError) => api.me.subscribeToAvailability(profileId, onData, onError),
    meta: { isEssential: true },
  });
}
