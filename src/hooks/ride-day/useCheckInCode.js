import { canShowCheckInCode } from '@rafaga/domain';
import { useQuery } from '@tanstack/react-query';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** The query runs only for the organiser and the guide, once the ride exists on the server. */
export function getCheckInCodeOptions(api, ride, profileId) {
  return {
    queryKey: ['checkInCode', ride.id],
    queryFn: () => api.rideDay.fetchCheckInCode(ride.id),
    enabled: canShowCheckInCode(ride, profileId) && !ride.isPending,
    // A ride's secret never changes.
    staleTime: Infinity,
    meta: { isEssential: true },
  };
}

/** Returns the query of the text in the ride's QR code. */
export function useCheckInCode(ride) {
  const { api } = useServices();
  return useQuery(getCheckInCodeOptions(api, ride, useProfileId()));
}
