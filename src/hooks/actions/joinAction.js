import { invalidateRideSearches, storeParticipation, storeRide } from '../rides/rideCache.js';
import { showDelayedConfirmationToast, showRollbackToast } from './membershipToasts.js';

/** The action is `{ rideId, rideTitle, isQueuedOffline }`. */
export const joinAction = {
  send: ({ services }, { rideId }) => services.api.rides.joinRide({ rideId }),

  onConfirmed({ queryClient }, action, { ride, participation }) {
    storeRide(queryClient, ride);
    if (participation === null) return;
    storeParticipation(queryClient, participation);
    showDelayedConfirmationToast(action);
  },

  onRefused({ queryClient }, action, error) {
    showRollbackToast(action, error);
    // The list that offered this join was out of date.
    invalidateRideSearches(queryClient);
  },
};
