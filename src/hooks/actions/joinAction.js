import { i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { invalidateRideSearches, storeParticipation, storeRide } from '../rides/rideCache.js';
import { showRollbackToast } from './showRollbackToast.js';

/** The action is `{ rideId, rideTitle, isQueuedOffline }`. */
export const joinAction = {
  send: ({ services }, { rideId }) => services.api.rides.joinRide({ rideId }),

  onConfirmed({ queryClient }, action, { ride, participation }) {
    storeRide(queryClient, ride);
    if (participation === null) return;
    storeParticipation(queryClient, participation);

    const wasDelayed = action.isQueuedOffline || action.attemptCount > 0;
    if (wasDelayed) showToast({ message: i18n.t('rides:join.done', { title: ride.title }) });
  },

  onRefused({ queryClient }, action, error) {
    showRollbackToast(action, error);
    // The list that offered this join was out of date.
    invalidateRideSearches(queryClient);
  },
};
