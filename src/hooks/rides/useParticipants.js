import { useQueryClient } from '@tanstack/react-query';
import { useLiveQuery } from '../common/useLiveQuery.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { getParticipantsKey } from './rideCache.js';
import { useRideParticipation } from './useRideParticipation.js';

/** A pending participation has no `joinedAt` and sorts last. */
function compareByJoinTime(first, second) {
  return (first.joinedAt ?? Infinity) - (second.joinedAt ?? Infinity);
}

/**
 * Returns the live query of the participations of `ride` that I may read, in join order and with
 * my pending actions applied. Participants and the guide read all; other riders read the
 * discoverable ones while the ride is scheduled, and none afterwards.
 */
export function useParticipants(ride) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const profileId = useProfileId();
  const { participation, isStored } = useRideParticipation(ride);
  const isDiscoverableOnly = !isStored && ride.guideId !== profileId;
  const isReadable = !ride.isPending && (!isDiscoverableOnly || ride.status === 'scheduled');
  const scope = { rideId: ride.id, isDiscoverableOnly };
  const query = useLiveQuery({
    queryKey: getParticipantsKey(scope),
    subscribe: (onData, onError) => api.rides.subscribeToParticipants(scope, onData, onError),
    enabled: isReadable,
  });

  // Joining widens the scope, and the narrower list stays visible until the wider one arrives.
  const narrowerKey = getParticipantsKey({ ...scope, isDiscoverableOnly: true });
  const participations = isReadable ? (query.data ?? queryClient.getQueryData(narrowerKey)) : [];
  if (participations === undefined) return query;

  const others = participations.filter(({ id }) => id !== profileId);
  const data = participation ? [...others, participation] : others;
  return { ...query, data: data.sort(compareByJoinTime) };
}
