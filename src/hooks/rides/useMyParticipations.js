import { DAY_MS, HOUR_MS } from '@rafaga/domain';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { MY_PARTICIPATIONS_KEY } from './rideCache.js';

export const MY_PARTICIPATIONS_OPTIONS = {
  queryKey: MY_PARTICIPATIONS_KEY,
  meta: { isEssential: true },
};

/** A ride is current until it is this old: by then it has finished or been cancelled. */
export const CURRENT_RIDE_AGE_MS = DAY_MS;

/** Whole hours make the queries of several subscribers equal, so that Firestore shares one. */
function getMinStartsAt() {
  return Math.floor((Date.now() - CURRENT_RIDE_AGE_MS) / HOUR_MS) * HOUR_MS;
}

/** Returns the live query of my stored participations in current rides. */
export function useMyParticipations() {
  const { api } = useServices();
  const profileId = useProfileId();
  return useLiveQuery({
    ...MY_PARTICIPATIONS_OPTIONS,
    subscribe: (onData, onError) =>
      api.rides.subscribeToMyParticipations(
        { profileId, minStartsAt: getMinStartsAt() },
        onData,
        onError,
      ),
  });
}
