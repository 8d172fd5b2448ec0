import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { useRideMutation } from './useRideMutation.js';

/** Returns `removeParticipant(participation)`, which asks the organiser first. */
export function useRemoveParticipant(ride) {
  const { t } = useTranslation('organiser');
  const { mutate } = useRideMutation('removeParticipant', { successMessage: t('toasts.removed') });

  return async ({ profileId, displayName }) => {
    const isConfirmed = await requestConfirmation({
      title: t('removeDialog.title', { name: displayName }),
      message: t('removeDialog.message'),
      confirmLabel: t('removeDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ rideId: ride.id, profileId });
  };
}
