import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { showToast } from '../../store/toastStore.js';
import { useCurrentPosition } from '../common/useCurrentPosition.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useServices } from '../common/useServices.js';
import { getRideKey, storeRide } from '../rides/rideCache.js';
import { applyAward } from './applyAward.js';
import { getRefusalMessage, isResolvedInSettings } from './getRefusalMessage.js';

/** Another attempt cannot succeed right away after these refusals, so they offer no retry. */
const FINAL_REASONS = ['start-too-early', 'start-too-late', 'ride-cancelled', 'not-organiser'];

export function useStartRide(ride) {
  const { t } = useTranslation('rideDay');
  const { api, system } = useServices();
  const queryClient = useQueryClient();
  const { requestPosition } = useCurrentPosition();

  function handleSuccess(award) {
    showToast({ message: t('start.success', { points: award.earnedPoints }) });
    storeRide(queryClient, {
      ...ride,
      status: 'started',
      startedAt: award.checkedInAt,
      revision: ride.revision + 1,
    });
    applyAward(queryClient, ride.id, award);
  }

  async function handleError(error) {
    // The listener can report a start whose response was lost.
    if (queryClient.getQueryData(getRideKey(ride.id))?.status === 'started') return;

    const message = t(`start.errors.${error.reason}`, {
      defaultValue: getRefusalMessage(error, ride.timeZone),
    });
    if (FINAL_REASONS.includes(error.reason)) {
      showToast({ message, tone: 'error' });
      return;
    }
    const remedy = isResolvedInSettings(error)
      ? { label: t('actions.openSettings'), apply: () => system.openSettings() }
      : { label: t('actions.retry'), apply: () => mutate() };
    const isConfirmed = await requestConfirmation({
      title: t('start.refusedTitle'),
      message,
      confirmLabel: remedy.label,
      cancelLabel: t('actions.close'),
    });
    if (isConfirmed) remedy.apply();
  }

  const { mutate, isPending } = useOnlineMutation({
    mutationFn: async () =>
      api.rideDay.startRide({ rideId: ride.id, position: await requestPosition() }),
    showsErrorInline: true,
    onSuccess: handleSuccess,
    onError: handleError,
  });

  return { startRide: () => mutate(), isStarting: isPending };
}
