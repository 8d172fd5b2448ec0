const JOIN_REFUSAL_BY_STATUS = {
  started: 'ride-started',
  finished: 'ride-finished',
  cancelled: 'ride-cancelled',
};

export function getFreePlaceCount(ride) {
  return Math.max(0, ride.riderLimit - ride.participantCount);
}

/** Returns the reason why `ride` accepts no further participant, or null when it accepts one. */
export function getJoinRefusal(ride) {
  if (ride.status !== 'scheduled') return JOIN_REFUSAL_BY_STATUS[ride.status];
  return getFreePlaceCount(ride) === 0 ? 'ride-full' : null;
}

/** Returns the reason why the participant `profileId` cannot leave `ride`, or null. */
export function getLeaveRefusal(ride, profileId) {
  if (ride.organiserId === profileId) return 'organiser-cannot-leave';
  return ride.status === 'started' || ride.status === 'finished' ? 'leave-after-start' : null;
}
