import { zodResolver } from '@hookform/resolvers/zod';
import { createRideFormSchema } from '@rafaga/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { removeRefusedRide } from '../../store/refusedRideStore.js';
import { showToast } from '../../store/toastStore.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useEnqueueAction } from '../common/useEnqueueAction.js';
import { useIsOffline } from '../common/useIsOffline.js';
import { useRideMutation } from './useRideMutation.js';

/**
 * Holds the ride form. `submit()` saves `savedRide` over the network or, without one, queues a new
 * ride under `draftRideId` or a new id. `onInvalid(errors)` runs when the fields do not validate.
 */
export function useRideForm({ initialValues, savedRide, draftRideId, onInvalid }) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const enqueueAction = useEnqueueAction();
  const update = useRideMutation('updateRide', {
    successMessage: t('toasts.saved'),
    showsErrorInline: true,
  });
  // One id for the form's lifetime makes a repeated tap or a resubmission create one ride.
  const [rideId] = useState(() => savedRide?.id ?? draftRideId ?? randomUUID());

  const form = useForm({
    defaultValues: initialValues,
    shouldFocusError: false,
    resolver: (...args) =>
      zodResolver(createRideFormSchema({ now: Date.now(), savedRide }))(...args),
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const isGuideEdited = Boolean(form.formState.dirtyFields.guideId);

  // The guide can step down while the form is open.
  useEffect(() => {
    if (!savedRide || isGuideEdited) return;
    form.resetField('guideId', { defaultValue: savedRide.guideId });
    form.resetField('guideName', { defaultValue: savedRide.guideName });
  }, [form, savedRide, isGuideEdited]);

  function saveChanges({ guideId, ...fields }) {
    function closeForm() {
      allowExit();
      navigation.goBack();
    }
    const guideFields = isGuideEdited ? { guideId } : {};
    update.mutate({ rideId, ...fields, ...guideFields }, { onSuccess: closeForm });
  }

  async function publishRide(fields) {
    await enqueueAction({
      type: 'create',
      rideId,
      input: { rideId, ...fields },
      guideName: form.getValues('guideName'),
      createdAt: Date.now(),
    });
    removeRefusedRide(rideId);
    if (isOffline) showToast({ message: t('toasts.queued'), tone: 'info' });
    allowExit();
    navigation.replace('RideDetail', { rideId });
  }

  return {
    form,
    submit: form.handleSubmit(savedRide ? saveChanges : publishRide, onInvalid),
    isSaving: form.formState.isSubmitting || update.isPending,
    errorMessage: update.errorMessage,
  };
}
