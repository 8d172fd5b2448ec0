import { useLiveQuery } from './useLiveQuery.js';
import { useProfileId } from './useProfileId.js';
import { useServices } from './useServices.js';

export const GARAGE_POINT_KEY = ['garagePoint'];

/** Returns the live query of my exact garage point: `data` is `{ lat, lng }`, or null with none set. */
export function useGaragePoint() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    queryKey: GARAGE_POINT_KEY,
    subscribe: (onData, onError) => api.profile.subscribeToGaragePoint(profileId, onData, onError),
    meta: { isEssential: true },
  });
}
