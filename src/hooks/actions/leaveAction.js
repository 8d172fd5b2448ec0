import { removeParticipation, storeRide } from '../rides/rideCache.js';
import { showRollbackToast } from './showRollbackToast.js';

/** The action is `{ rideId, rideTitle }`. */
export const leaveAction = {
  send: ({ services }, { rideId }) => services.api.rides.leaveRide({ rideId }),

  onConfirmed({ queryClient }, { rideId }, { ride }) {
    storeRide(queryClient, ride);
    removeParticipation(queryClient, rideId);
  },

  onRefused: (context, action, error) => showRollbackToast(action, error),
};
