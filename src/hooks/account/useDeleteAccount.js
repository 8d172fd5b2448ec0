import { useTranslation } from 'react-i18next';
import { useConnectivityStore } from '../../store/connectivityStore.js';
import { requestConfirmation } from '../../store/dialogStore.js';
import { showToast } from '../../store/toastStore.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useServices } from '../common/useServices.js';
import { useSignOut } from '../common/useSignOut.js';

const MAX_RETRY_COUNT = 2;

/** A failed or timed-out call may have deleted the profile, and with it the way to this screen. */
function shouldRetry(failureCount) {
  return failureCount < MAX_RETRY_COUNT && !useConnectivityStore.getState().isDeviceOffline;
}

export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const signOut = useSignOut();
  const { mutate, isPending } = useOnlineMutation({
    namespace: 'account',
    mutationFn: () => api.account.deleteUserAccount(),
    retry: shouldRetry,
    // The screen unmounts when the profile is deleted; a mutation's own callback still runs.
    async onSuccess() {
      await signOut();
      showToast({ message: t('deletion.done') });
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirmAction'),
      cancelLabel: t('deletion.keepAction'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmDeletion, isPending };
}
