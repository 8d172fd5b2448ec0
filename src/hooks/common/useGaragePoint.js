import { useLiveQuery } from './useLiveQuery.js';
import { useProfileId } from './useProfileId.js';
import { useServices } from './useServices.js';

/** Returns the live query of my exact garage point: `data` is `{ lat, lng }`, or null with none set. */
export function useGaragePoint() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: ['garagePoint'],
    subscribe: (onData, onError) => api.profile.subscribeToGaragePoint(profileId, onData, onError),
    meta: { isEssential: true },
  });
}
