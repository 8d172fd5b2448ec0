import { buildPendingParticipation } from '../../utils/pendingMembership.js';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { useNow } from '../common/useNow.js';
import { useServices } from '../common/useServices.js';
import { useMembership } from './useMembership.js';
import { CURRENT_RIDE_AGE_MS, useMyParticipations } from './useMyParticipations.js';

/**
 * Returns my `participation` in a ride of any age, with pending actions applied, or null.
 * `isStored` tells whether the server lists me, which is what its rules check.
 */
export function useRideParticipation(ride) {
  const { api } = useServices();
  const profile = useMyProfile();
  const isCurrent = ride.startsAt >= useNow() - CURRENT_RIDE_AGE_MS;
  useMyParticipations();
  const { storedParticipation, isJoined } = useMembership(ride);
  const { data: pastParticipation = null } = useLiveQuery({
    queryKey: ['pastParticipation', ride.id],
    subscribe: (onData, onError) =>
      api.rides.subscribeToParticipation(
        { rideId: ride.id, profileId: profile.id },
        onData,
        onError,
      ),
    enabled: !isCurrent,
  });

  if (!isCurrent) return { participation: pastParticipation, isStored: pastParticipation !== null };
  return {
    participation: isJoined
      ? (storedParticipation ?? buildPendingParticipation(ride, profile))
      : null,
    isStored: storedParticipation !== null,
  };
}
