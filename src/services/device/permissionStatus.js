/**
 * Android reports an expired one-time grant as denied although it would prompt again, so a
 * permission counts as denied only when no prompt is possible.
 */
export function getStoredStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function getRequestedStatus({ granted }) {
  return granted ? 'granted' : 'denied';
}
