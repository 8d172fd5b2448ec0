import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/**
 * Opens the dialog and resolves to whether the rider confirmed.
 * `options` is `{ title, message?, confirmLabel, cancelLabel?, isDestructive? }`.
 */
export function requestConfirmation(options) {
  closeDialog(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ dialog: { ...options, resolve } });
  });
}
