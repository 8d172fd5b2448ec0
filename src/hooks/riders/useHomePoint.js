import { getLocalityById } from '@rafaga/domain';
import { useMemo } from 'react';
import { useGaragePoint } from '../common/useGaragePoint.js';
import { useMyProfile } from '../common/useMyProfile.js';

/** Returns my garage point, or my home locality's point while there is none. */
export function useHomePoint() {
  const garagePoint = useGaragePoint().data;
  const { homeLocalityId } = useMyProfile();
  const { lat, lng } = garagePoint ?? getLocalityById(homeLocalityId);
  return useMemo(() => ({ lat, lng }), [lat, lng]);
}
