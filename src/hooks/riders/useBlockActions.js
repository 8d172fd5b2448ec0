import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { showToast } from '../../store/toastStore.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';

/** Returns `blockRider(rider)`, which asks first. `rider` is `{ id, displayName }`. */
export function useBlockRider() {
  const { t } = useTranslation('riders');
  const { api } = useServices();
  const blockerId = useProfileId();
  const { mutate } = useOnlineMutation({
    namespace: 'riders',
    mutationFn: ({ id, displayName }) =>
      api.riders.blockRider({ blockerId, blockedId: id, blockedName: displayName }),
    onSuccess: (_, { displayName }) => showToast({ message: t('block.done', { displayName }) }),
  });

  return async function blockRider({ id, displayName }) {
    const isConfirmed = await requestConfirmation({
      title: t('block.confirmTitle', { displayName }),
      message: t('block.confirmMessage'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ id, displayName });
  };
}

/** Returns the mutation that deletes `block`. Its toast also shows after the row has unmounted. */
export function useUnblockRider({ blockerId, blockedId, blockedName }) {
  const { t } = useTranslation('riders');
  const { api } = useServices();
  return useOnlineMutation({
    namespace: 'riders',
    mutationFn: () => api.riders.unblockRider({ blockerId, blockedId }),
    onSuccess: () => showToast({ message: t('unblock.done', { displayName: blockedName }) }),
  });
}
