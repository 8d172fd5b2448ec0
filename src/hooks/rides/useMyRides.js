import { skipToken, useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { buildPendingParticipation, getJoinedRideIds } from '../../utils/pendingMembership.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { usePendingActions } from '../common/usePendingActions.js';
import { useServices } from '../common/useServices.js';
import { getRideKey } from './rideCache.js';
import { useMyParticipations } from './useMyParticipations.js';
import { usePendingRides } from './usePendingRides.js';

const selectRides = (results) => results.map(({ data }) => data).filter(Boolean);

/** Keeps one listener for each of `rideIds`, and returns the rides that are cached so far. */
function useLiveRides(rideIds) {
  const { api, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const rideIdsJson = JSON.stringify([...rideIds].sort());

  useEffect(() => {
    const unsubscribeFunctions = JSON.parse(rideIdsJson).map((rideId) =>
      api.rides.subscribeToRide(
        rideId,
        (ride) => queryClient.setQueryData(getRideKey(rideId), ride),
        (error) => crashReporter.recordError(error),
      ),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [rideIdsJson, api, crashReporter, queryClient]);

  return useQueries({
    queries: rideIds.map((rideId) => ({
      queryKey: getRideKey(rideId),
      queryFn: skipToken,
      meta: { isEssential: true },
    })),
    combine: selectRides,
  });
}

/**
 * Returns `[{ ride, participation }]` for the current rides that I take part in, in any status and
 * earliest first, with pending actions applied. A ride whose create is queued has `isPending`.
 */
export function useMyRides() {
  const profile = useMyProfile();
  const { data: participations } = useMyParticipations();
  const actions = usePendingActions();
  const pendingRides = usePendingRides();
  const storedRideIds = getJoinedRideIds(participations ?? [], actions).filter(
    (rideId) => !pendingRides.some(({ id }) => id === rideId),
  );
  const storedRides = useLiveRides(storedRideIds);

  return useMemo(() => {
    const findParticipation = (ride) => participations?.find(({ rideId }) => rideId === ride.id);
    return [...storedRides, ...pendingRides]
      .sort((first, second) => first.startsAt - second.startsAt)
      .map((ride) => ({
        ride,
        participation: findParticipation(ride) ?? buildPendingParticipation(ride, profile),
      }));
  }, [storedRides, pendingRides, participations, profile]);
}
