const MEMBERSHIP_ACTION_TYPES = ['create', 'join', 'leave'];

/** Returns the last pending action that decides whether I take part in `rideId`, or null. */
export function findMembershipAction(actions, rideId) {
  const isMatch = (action) =>
    action.rideId === rideId && MEMBERSHIP_ACTION_TYPES.includes(action.type);
  return actions.filter(isMatch).at(-1) ?? null;
}

/** Returns whether I take part once `pendingAction`, which may be null, has been sent. */
export function isJoinedAfter(pendingAction, isStoredParticipant) {
  return pendingAction ? pendingAction.type !== 'leave' : isStoredParticipant;
}

/** Returns the participant count of `ride` once `pendingAction` has been sent. */
export function getParticipantCountAfter(pendingAction, isStoredParticipant, ride) {
  if (pendingAction?.type === 'join' && !isStoredParticipant) {
    return Math.min(ride.participantCount + 1, ride.riderLimit);
  }
  if (pendingAction?.type === 'leave' && isStoredParticipant) {
    return Math.max(ride.participantCount - 1, 1);
  }
  return ride.participantCount;
}

/** Returns the ids of the rides that I take part in once all `actions` have been sent. */
export function getJoinedRideIds(participations, actions) {
  const storedIds = new Set(participations.map(({ rideId }) => rideId));
  const candidateIds = new Set([...storedIds, ...actions.map(({ rideId }) => rideId)]);
  return [...candidateIds].filter((rideId) =>
    isJoinedAfter(findMembershipAction(actions, rideId), storedIds.has(rideId)),
  );
}

/** Returns the participation that the server will store for a pending join or create. */
export function buildPendingParticipation(ride, profile) {
  return {
    id: profile.id,
    rideId: ride.id,
    profileId: profile.id,
    joinedAt: null,
    checkedInAt: null,
    method: null,
    displayName: profile.displayName,
    level: profile.level,
    discoverable: profile.discoverable,
    motorcycle: profile.primaryMotorcycle,
    rideStartsAt: ride.startsAt,
  };
}
