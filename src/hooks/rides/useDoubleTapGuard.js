import { useDebouncedCallback } from 'use-debounce';

export const DOUBLE_TAP_INTERVAL_MS = 700;

/**
 * Returns `onPress` for a button whose meaning changes with each press. It runs at once, and
 * ignores a press that follows another within `DOUBLE_TAP_INTERVAL_MS`.
 */
export function useDoubleTapGuard(onPress) {
  return useDebouncedCallback(onPress, DOUBLE_TAP_INTERVAL_MS, { leading: true, trailing: false });
}
