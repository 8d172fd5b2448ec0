import { useQueryClient } from '@tanstack/react-query';
import { showToast } from '../../store/toastStore.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useServices } from '../common/useServices.js';
import { storeRideChange } from './storeRideChange.js';

/** Returns the mutation of `api.organiser[functionName]`, which stores the changed ride. */
export function useRideMutation(functionName, { successMessage, showsErrorInline }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (input) => api.organiser[functionName](input),
    namespace: 'organiser',
    showsErrorInline,
    onSuccess({ ride }) {
      storeRideChange(queryClient, ride);
      showToast({ message: successMessage });
    },
  });
}
