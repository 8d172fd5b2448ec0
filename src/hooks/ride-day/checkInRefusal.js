import { i18n } from '../../i18n/index.js';
import { navigateTo } from '../../store/navigationRef.js';
import { dismissToast, showToast, useToastStore } from '../../store/toastStore.js';
import { getRefusalMessage } from './getRefusalMessage.js';

/** These refusals do not concern the position or code, so a retry sends the same one again. */
const RESENDABLE_REASONS = ['ride-not-started', 'server-error'];

/** No retry can succeed after these refusals. */
const FINAL_REASONS = ['ride-finished', 'ride-cancelled', 'ride-not-found', 'not-joined'];

/**
 * Key of `{ reason, details, checkIn }`, kept in the stored cache so that it outlasts its toast.
 * `rideStartsAt` keeps the refusal and its proof from applying to the ride once it is rescheduled.
 */
export function getCheckInRefusalKey({ rideId, rideStartsAt }) {
  return ['checkInRefusal', rideId, rideStartsAt];
}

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
export function retryCheckIn({ queryClient, enqueueAction }, refusal) {
  const { reason, checkIn } = refusal;
  dismissRefusalToast(refusal);
  if (RESENDABLE_REASONS.includes(reason)) enqueueAction({ type: 'checkIn', ...checkIn });
  queryClient.setQueryData(getCheckInRefusalKey(checkIn), null);
  navigateTo('CheckIn', { rideId: checkIn.rideId });
}

export function reportCheckInRefusal(context, refusal) {
  // A stored `not-joined` would be shown, wrongly, after a later join.
  if (refusal.reason !== 'not-joined') {
    context.queryClient.setQueryData(getCheckInRefusalKey(refusal.checkIn), refusal);
  }
  const retryAction = {
    label: i18n.t('actions.retry'),
    onPress: () => retryCheckIn(context, refusal),
  };
  showToast({
    message: getToastMessage(refusal),
    tone: 'error',
    action: FINAL_REASONS.includes(refusal.reason) ? null : retryAction,
  });
}
