import { create } from 'zustand';

const MAX_TOAST_COUNT = 3;

export const useToastStore = create(() => ({ toasts: [] }));

let lastToastId = 0;

/**
 * Shows `message`. `tone` is `success`, `info` or `error`; `action` is `{ label, onPress }`.
 * A new toast replaces earlier ones, except errors, which stay until their timeout.
 */
export function showToast({ message, tone = 'success', action = null }) {
  lastToastId += 1;
  const toast = { id: lastToastId, message, tone, action };
  useToastStore.setState(({ toasts }) => {
    const errors = toasts.filter((other) => other.tone === 'error' && other.message !== message);
    return { toasts: [...errors, toast].slice(-MAX_TOAST_COUNT) };
  });
}

export function dismissToast(toastId) {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }));
}
