import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../i18n/index.js';
import { ApiError } from '../../services/firebase/apiError.js';
import { useConnectivityStore } from '../../store/connectivityStore.js';
import { showToast } from '../../store/toastStore.js';

/**
 * `useMutation` for a write that is not queued. It fails at once when the device is offline.
 * A failure shows a toast, unless `showsErrorInline` says that the caller renders `errorMessage`.
 * `namespace` is searched first for the error's text.
 */
export function useOnlineMutation({
  mutationFn,
  namespace,
  showsErrorInline = false,
  onError,
  ...options
}) {
  const mutation = useMutation({
    ...options,
    mutationFn(variables) {
      if (useConnectivityStore.getState().isDeviceOffline) throw new ApiError('network');
      return mutationFn(variables);
    },
    onError(error, variables) {
      if (!showsErrorInline)
        showToast({ message: getErrorMessage(error, namespace), tone: 'error' });
      onError?.(error, variables);
    },
  });
  return {
    ...mutation,
    errorMessage: mutation.error && getErrorMessage(mutation.error, namespace),
  };
}
