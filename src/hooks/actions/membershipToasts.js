import { getErrorMessage, i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';

/** Tells the rider which ride a refused join or leave was for, and why it was refused. */
export function showRollbackToast({ type, rideTitle }, error) {
  const summary = i18n.t(`rides:${type}.refused`, { title: rideTitle });
  showToast({ message: `${summary} ${getErrorMessage(error, 'rides')}`, tone: 'error' });
}

/** Confirms a join or leave that was not answered at its first attempt. The tap confirms the others. */
export function showDelayedConfirmationToast({ type, rideTitle, isQueuedOffline, attemptCount }) {
  if (!isQueuedOffline && attemptCount === 0) return;
  showToast({ message: i18n.t(`rides:${type}.done`, { title: rideTitle }) });
}
