import { sortGarage } from '@rafaga/domain';
import { useMemo } from 'react';
import { useMyProfile } from '../common/useMyProfile.js';
import { useProfileId } from '../common/useProfileId.js';
import { useGarage } from './useGarage.js';

/** Returns the live query of my motorcycles, the primary one first. */
export function useMyGarage() {
  const query = useGarage(useProfileId());
  const primaryMotorcycleId = useMyProfile()?.primaryMotorcycleId;
  const data = useMemo(
    () => query.data && sortGarage(query.data, primaryMotorcycleId),
    [query.data, primaryMotorcycleId],
  );
  return { ...query, data };
}
