import { getJoinRefusal } from '@rafaga/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { useEnqueueAction } from '../common/useEnqueueAction.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { storeRide } from './rideCache.js';

/**
 * Returns `join()` and `leave()` for `ride`. `participantCount` has my pending actions applied.
 * Neither asks for confirmation: each queues its action and offers Undo.
 */
export function useMembershipActions(ride, participantCount) {
  const { t } = useTranslation('rides');
  const queryClient = useQueryClient();
  const enqueueAction = useEnqueueAction();
  const isOffline = useIsOffline();

  function enqueue(type) {
    enqueueAction({ type, rideId: ride.id, rideTitle: ride.title, isQueuedOffline: isOffline });
  }

  function enqueueWithUndo(type, inverseType) {
    enqueue(type);
    showToast({
      message: t(`${type}.${isOffline ? 'queued' : 'done'}`, { title: ride.title }),
      tone: isOffline ? 'info' : 'success',
      action: { label: t('actions.undo'), onPress: () => enqueue(inverseType) },
    });
  }

  function join() {
    const reason = getJoinRefusal({ ...ride, participantCount });
    if (reason) {
      showToast({ message: getErrorMessage({ reason }, 'rides'), tone: 'error' });
      return;
    }
    // The lists of my rides read this entry, also while the join is unsent.
    storeRide(queryClient, ride);
    enqueueWithUndo('join', 'leave');
  }

  return { join, leave: () => enqueueWithUndo('leave', 'join') };
}
