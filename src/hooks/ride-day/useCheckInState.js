import { canOfferCheckIn } from '@rafaga/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEnqueueAction } from '../common/useEnqueueAction.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { useNow } from '../common/useNow.js';
import { usePendingActions } from '../common/usePendingActions.js';
import { getCheckInRefusalKey, retryCheckIn } from './checkInRefusal.js';

/**
 * Returns the state of my check-in to `ride`. `status` is `checkedIn`, `pending` (queued),
 * `refused` (see `refusal`), `open` (I can check in now) or `closed`.
 */
export function useCheckInState(ride, participation) {
  const queryClient = useQueryClient();
  const enqueueAction = useEnqueueAction();
  const isOffline = useIsOffline();
  const now = useNow();
  const isPending = usePendingActions((actions) =>
    actions.some(({ type, rideId }) => type === 'checkIn' && rideId === ride.id),
  );
  const { data: refusal } = useQuery({
    queryKey: getCheckInRefusalKey(ride.id),
    queryFn: skipToken,
  });

  function getStatus() {
    if (participation?.checkedInAt) return 'checkedIn';
    if (isPending) return 'pending';
    if (refusal && participation) return 'refused';
    return canOfferCheckIn(ride, participation, { isOffline, now }) ? 'open' : 'closed';
  }

  const status = getStatus();
  const isRideOver = ride.status === 'finished' || ride.status === 'cancelled';
  return {
    status,
    refusal,
    canRetry: status === 'refused' && !isRideOver,
    retry: () => retryCheckIn({ queryClient, enqueueAction }, ride.id, refusal),
  };
}
