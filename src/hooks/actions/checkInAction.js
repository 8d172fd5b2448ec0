import { i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { applyAward } from '../ride-day/applyAward.js';
import { getCheckInRefusalKey, retryCheckIn } from '../ride-day/checkInRefusal.js';
import { getRefusalMessage } from '../ride-day/getRefusalMessage.js';

/** The action is `{ rideId, proof }`; `proof` is the `{ position }` or `{ code }` captured at the tap. */
export const checkInAction = {
  send: ({ services }, { rideId, proof }) => services.api.rideDay.checkIn({ rideId, ...proof }),

  onConfirmed({ queryClient }, { rideId }, award) {
    showToast({ message: i18n.t('rideDay:checkIn.success', { points: award.earnedPoints }) });
    applyAward(queryClient, rideId, award);
  },

  onRefused(context, { rideId, proof }, { reason, details }) {
    const refusal = { reason, details, proof };
    context.queryClient.setQueryData(getCheckInRefusalKey(rideId), refusal);
    showToast({
      message: i18n.t('rideDay:checkIn.refusedToast', { reason: getRefusalMessage(refusal) }),
      tone: 'error',
      action: { label: i18n.t('actions.retry'), onPress: () => retryCheckIn(context, rideId) },
    });
  },
};
