import { sortGarage } from '@rafaga/domain';
import { useMemo } from 'react';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns the live query of my motorcycles, the primary one first. */
export function useMyGarage() {
  const { api } = useServices();
  const profileId = useProfileId();
  const primaryMotorcycleId = useMyProfile()?.primaryMotorcycleId;
  const query = useLiveQuery({
    queryKey: ['myGarage'],
    subscribe: (onData, onError) => api.garage.subscribeToMotorcycles(profileId, onData, onError),
    meta: { isEssential: true },
  });
  const data = useMemo(
    () => query.data && sortGarage(query.data, primaryMotorcycleId),
    [query.data, primaryMotorcycleId],
  );
  return { ...query, data };
}
