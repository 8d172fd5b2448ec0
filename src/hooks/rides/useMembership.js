import { skipToken, useQuery } from '@tanstack/react-query';
import {
  findMembershipAction,
  getParticipantCountAfter,
  isJoinedAfter,
} from '../../utils/pendingMembership.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { usePendingActions } from '../common/usePendingActions.js';
import { MY_PARTICIPATIONS_OPTIONS } from './useMyParticipations.js';

/** Reads the cache that `useMyParticipations` fills. A change to another ride causes no render. */
function useMembershipSources(rideId) {
  const pendingAction = usePendingActions((actions) => findMembershipAction(actions, rideId));
  const { data: storedParticipation = null } = useQuery({
    ...MY_PARTICIPATIONS_OPTIONS,
    queryFn: skipToken,
    select: (participations) => participations.find((candidate) => candidate.rideId === rideId),
  });
  return { pendingAction, storedParticipation };
}

export function useIsJoined(rideId) {
  const { pendingAction, storedParticipation } = useMembershipSources(rideId);
  return isJoinedAfter(pendingAction, storedParticipation !== null);
}

/**
 * Returns my relation to a current ride, with pending actions applied. `isDelayed` means that the
 * pending action is waiting for a connection or a retry.
 */
export function useMembership(ride) {
  const isOffline = useIsOffline();
  const { pendingAction, storedParticipation } = useMembershipSources(ride.id);
  const isStored = storedParticipation !== null;

  return {
    storedParticipation,
    isJoined: isJoinedAfter(pendingAction, isStored),
    isDelayed: pendingAction !== null && (isOffline || pendingAction.attemptCount > 1),
    participantCount: getParticipantCountAfter(pendingAction, isStored, ride),
  };
}
