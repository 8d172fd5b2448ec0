import { i18n } from '../../i18n/index.js';
import { navigateTo } from '../../store/navigationRef.js';
import { dismissToast, showToast, useToastStore } from '../../store/toastStore.js';
import { getRefusalMessage } from './getRefusalMessage.js';

/** These refusals do not concern the position or code, so a retry sends the same one again. */
const RESENDABLE_REASONS = ['ride-not-started', 'server-error'];

/** No retry can succeed after these refusals. */
const FINAL_REASONS = ['ride-finished', 'ride-cancelled', 'ride-not-found', 'not-joined'];

/** Key of `{ reason, details, proof }`, kept in the stored cache so that it outlasts its toast. */
export const getCheckInRefusalKey = (rideId) => ['checkInRefusal', rideId];

function getToastMessage(refusal) {
  return i18n.t('rideDay:checkIn.refusedToast', { reason: getRefusalMessage(refusal) });
}

/** An error toast would otherwise stay beside the success toast of the retry. */
function dismissRefusalToast(refusal) {
  const { toasts } = useToastStore.getState();
  const toast = toasts.find(({ message }) => message === getToastMessage(refusal));
  if (toast) dismissToast(toast.id);
}

/** Clears `refusal` and opens Check-in, which resends the proof or captures a new one. */
export function retryCheckIn({ queryClient, enqueueAction }, rideId, refusal) {
  dismissRefusalToast(refusal);
  if (RESENDABLE_REASONS.includes(refusal.reason)) {
    enqueueAction({ type: 'checkIn', rideId, proof: refusal.proof });
  }
  queryClient.setQueryData(getCheckInRefusalKey(rideId), null);
  navigateTo('CheckIn', { rideId });
}

export function reportCheckInRefusal(context, rideId, refusal) {
  context.queryClient.setQueryData(getCheckInRefusalKey(rideId), refusal);
  const retryAction = {
    label: i18n.t('actions.retry'),
    onPress: () => retryCheckIn(context, rideId, refusal),
  };
  showToast({
    message: getToastMessage(refusal),
    tone: 'error',
    action: FINAL_REASONS.includes(refusal.reason) ? null : retryAction,
  });
}
