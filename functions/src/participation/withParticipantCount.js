/** Returns `ride` as it is stored once `runRideTransaction` has committed `participantCount`. */
export function withParticipantCount(ride, participantCount) {
  return { ...ride, participantCount, revision: ride.revision + 1 };
}
