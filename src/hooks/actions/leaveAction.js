import { removeParticipation, storeRide } from '../rides/rideCache.js';
import { showDelayedConfirmationToast, showRollbackToast } from './membershipToasts.js';

/** The action is `{ rideId, rideTitle, isQueuedOffline }`. */
export const leaveAction = {
  send: ({ services }, { rideId }) => services.api.rides.leaveRide({ rideId }),

  onConfirmed({ queryClient }, action, { ride }) {
    storeRide(queryClient, ride);
    removeParticipation(queryClient, action.rideId);
    showDelayedConfirmationToast(action);
  },

  onRefused: (context, action, error) => showRollbackToast(action, error),
};
