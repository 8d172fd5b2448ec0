import { getErrorMessage, i18n } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';

/** Tells the rider which ride a refused join or leave was for, and why it was refused. */
export function showRollbackToast({ type, rideTitle }, error) {
  const summary = i18n.t(`rides:${type}.refused`, { title: rideTitle });
  showToast({ message: `${summary} ${getErrorMessage(error, 'rides')}`, tone: 'error' });
}
