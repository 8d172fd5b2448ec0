import { findNearestLocality, getDistanceKm, getLocalityById } from '@rafaga/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRideFilterStore } from '../../store/rideFilterStore.js';
import { useGaragePoint } from '../common/useGaragePoint.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { usePermission } from '../common/usePermission.js';
import { useServices } from '../common/useServices.js';

export const SEARCH_POSITION_KEY = ['searchPosition'];

/** A smaller move keeps the previous point, and with it the cached search. */
const MIN_MOVE_KM = 0.5;

function useSearchPosition(isEnabled) {
  const { location } = useServices();
  const queryClient = useQueryClient();

  async function readPosition() {
    const previousPoint = queryClient.getQueryData(SEARCH_POSITION_KEY);
    const { lat, lng } = await location.getPosition();
    const hasMoved = !previousPoint || getDistanceKm(previousPoint, { lat, lng }) >= MIN_MOVE_KM;
    return hasMoved ? { lat, lng } : previousPoint;
  }

  return useQuery({ queryKey: SEARCH_POSITION_KEY, queryFn: readPosition, enabled: isEnabled })
    .data;
}

/**
 * Returns `{ kind, point, name }` of the origin that distances are measured from, or null while it
 * is loading. An unavailable garage or position falls back to the chosen or home locality.
 */
export function useSearchOrigin() {
  const { originKind, localityId, isRestored } = useRideFilterStore();
  const { homeLocalityId } = useMyProfile();
  const isOffline = useIsOffline();
  const garage = useGaragePoint();
  const { status: permission } = usePermission('location');
  const canUsePosition = originKind === 'position' && permission === 'granted';
  const position = useSearchPosition(canUsePosition);

  const isGarageLoading = garage.data === undefined && !garage.error && !isOffline;
  const isLoading =
    !isRestored ||
    (originKind === 'garage' && isGarageLoading) ||
    (originKind === 'position' && permission === undefined);
  const garagePoint = originKind === 'garage' ? garage.data : null;
  const exactPoint = canUsePosition ? position : garagePoint;

  return useMemo(() => {
    if (isLoading) return null;
    if (exactPoint) {
      const point = { lat: exactPoint.lat, lng: exactPoint.lng };
      return { kind: originKind, point, name: findNearestLocality(point).name };
    }
    const { lat, lng, name } = getLocalityById(localityId) ?? getLocalityById(homeLocalityId);
    return { kind: 'locality', point: { lat, lng }, name };
  }, [isLoading, exactPoint, originKind, localityId, homeLocalityId]);
}
