import { isRideListed } from '@rafaga/domain';

/** A ride under way counts until it finishes, and a cancelled one while it is still listed. */
export function isUpcoming(ride, now) {
  return ride.status === 'started' || (ride.status !== 'finished' && isRideListed(ride, now));
}

/**
 * Merges `currentRides` (live) into `pagedRides` (fetched earlier). Rides still to be ridden come
 * first, earliest first; finished and cancelled ones follow, latest first.
 */
export function mergeOrganisedRides(currentRides, pagedRides) {
  const ridesById = new Map([...pagedRides, ...currentRides].map((ride) => [ride.id, ride]));
  const rides = [...ridesById.values()].sort((first, second) => first.startsAt - second.startsAt);
  const isActive = ({ status }) => status === 'scheduled' || status === 'started';
  return [...rides.filter(isActive), ...rides.filter((ride) => !isActive(ride)).reverse()];
}
