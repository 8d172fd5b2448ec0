export const MY_PARTICIPATIONS_KEY = ['myParticipations'];
export const NEARBY_RIDES_KEY = ['nearbyRides'];
export const NEAREST_RIDE_KEY = ['nearestRide'];

export const getRideKey = (rideId) => ['ride', rideId];
export const getStopsKey = (rideId) => ['rideStops', rideId];
export const getParticipantsKey = (scope) => ['rideParticipants', scope];

/** Returns the later revision of one ride. `otherRide` may be null or undefined. */
export function getLatestRide(ride, otherRide) {
  return otherRide?.revision > ride.revision ? otherRide : ride;
}

/** Stores a ride from a response or a list, unless a listener has delivered a later revision. */
export function storeRide(queryClient, { distanceKm, ...ride }) {
  queryClient.setQueryData(getRideKey(ride.id), (cachedRide) => getLatestRide(ride, cachedRide));
}

export function removeParticipation(queryClient, rideId) {
  queryClient.setQueryData(MY_PARTICIPATIONS_KEY, (participations = []) =>
    participations.filter((participation) => participation.rideId !== rideId),
  );
}

/** Stores one of my own participations, without waiting for its listener. */
export function storeParticipation(queryClient, participation) {
  queryClient.setQueryData(MY_PARTICIPATIONS_KEY, (participations = []) => [
    ...participations.filter(({ rideId }) => rideId !== participation.rideId),
    participation,
  ]);
}

/** Makes ride searches load again, after a change that adds, moves or removes a result. */
export function invalidateRideSearches(queryClient) {
  queryClient.invalidateQueries({ queryKey: NEARBY_RIDES_KEY });
  queryClient.invalidateQueries({ queryKey: NEAREST_RIDE_KEY });
}
