import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns the live query of a rider's motorcycles, in no particular order. */
export function useGarage(profileId) {
  const { api } = useServices();
  const isMine = profileId === useProfileId();
  return useLiveQuery({
    queryKey: ['garage', profileId],
    subscribe: (onData, onError) => api.garage.subscribeToMotorcycles(profileId, onData, onError),
    meta: { isEssential: isMine },
  });
}
