import { i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { applyAward } from '../ride-day/applyAward.js';
import { reportCheckInRefusal } from '../ride-day/checkInRefusal.js';

/**
 * The action is `{ rideId, rideStartsAt, proof }`. `proof` is the `{ position }` or `{ code }`
 * captured at the tap.
 */
export const checkInAction = {
  send: ({ services }, { rideId, proof }) => services.api.rideDay.checkIn({ rideId, ...proof }),

  onConfirmed({ queryClient }, { rideId }, award) {
    showToast({ message: i18n.t('rideDay:checkIn.success', { points: award.earnedPoints }) });
    applyAward(queryClient, rideId, award);
  },

  onRefused(context, { rideId, rideStartsAt, proof }, { reason, details }) {
    reportCheckInRefusal(context, { reason, details, checkIn: { rideId, rideStartsAt, proof } });
  },
};
