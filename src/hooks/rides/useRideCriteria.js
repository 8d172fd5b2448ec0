import { useRideFilterStore } from '../../store/rideFilterStore.js';

/** Returns the criteria of a ride search from `origin`, or null while `origin` is null. */
export function useRideCriteria(origin) {
  const { radiusKm, windowId, tags } = useRideFilterStore();
  return origin && { origin: origin.point, radiusKm, windowId, tags };
}
