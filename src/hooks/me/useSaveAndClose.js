import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../store/toastStore.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';

/**
 * Saves a form and closes its screen; a failure keeps it open and sets `errorMessage`.
 * While `hasChanges`, any other way out asks first.
 */
export function useSaveAndClose({ hasChanges, saveValues, getSuccessMessage }) {
  const navigation = useNavigation();
  const allowExit = useDiscardGuard(hasChanges);
  const { mutate, isPending, errorMessage } = useOnlineMutation({
    mutationFn: saveValues,
    showsErrorInline: true,
  });

  function closeWithToast(message) {
    showToast({ message });
    allowExit();
    navigation.goBack();
  }

  function saveAndClose(values) {
    mutate(values, { onSuccess: () => closeWithToast(getSuccessMessage(values)) });
  }

  return { saveAndClose, closeWithToast, isSaving: isPending, errorMessage };
}
