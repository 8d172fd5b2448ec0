import { canOfferCheckIn } from '@rafaga/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useEnqueueAction } from '../common/useEnqueueAction.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { useNow } from '../common/useNow.js';
import { usePendingActions } from '../common/usePendingActions.js';
import { getCheckInRefusalKey, retryCheckIn } from './checkInRefusal.js';
import { getRefusalMessage } from './getRefusalMessage.js';

/**
 * Returns the state of my check-in to `ride`. `status` is `checkedIn`, `pending` (queued),
 * `refused` (see `refusalMessage`), `open` (I can check in now) or `closed`. `isDelayed` means that
 * a pending check-in is waiting for a connection or a retry.
 */
export function useCheckInState(ride, participation) {
  const { t } = useTranslation('rideDay');
  const queryClient = useQueryClient();
  const enqueueAction = useEnqueueAction();
  const isOffline = useIsOffline();
  const now = useNow();
  const pendingAction = usePendingActions((actions) =>
    actions.find(({ type, rideId }) => type === 'checkIn' && rideId === ride.id),
  );
  const { data: refusal } = useQuery({
    queryKey: getCheckInRefusalKey({ rideId: ride.id, rideStartsAt: ride.startsAt }),
    queryFn: skipToken,
  });

  function getStatus() {
    if (participation?.checkedInAt) return 'checkedIn';
    if (pendingAction) return 'pending';
    if (refusal && participation) return 'refused';
    return canOfferCheckIn(ride, participation, { isOffline, now }) ? 'open' : 'closed';
  }

  function getCurrentRefusalMessage() {
    if (refusal.reason !== 'ride-not-started' || ride.status === 'scheduled') {
      return getRefusalMessage(refusal);
    }
    return t(ride.status === 'started' ? 'checkIn.tooEarlyRetry' : 'checkIn.tooEarly');
  }

  const status = getStatus();
  const isRideOver = ride.status === 'finished' || ride.status === 'cancelled';
  return {
    status,
    isDelayed: status === 'pending' && (isOffline || pendingAction.attemptCount > 1),
    refusalMessage: status === 'refused' ? getCurrentRefusalMessage() : null,
    canRetry: status === 'refused' && !isRideOver,
    retry: () => retryCheckIn({ queryClient, enqueueAction }, refusal),
  };
}
