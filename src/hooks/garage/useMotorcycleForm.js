import { zodResolver } from '@hookform/resolvers/zod';
import { ELECTRIC_CC, motorcycleFormSchema } from '@rafaga/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { useSaveAndClose } from '../me/useSaveAndClose.js';
import { getMotorcycleName } from './useMotorcycleText.js';

function toFormValues({ type = 'naked', color = 'blue', make = '', model = '', cc } = {}) {
  const displacement = cc ? String(cc) : '';
  return {
    type,
    color,
    make,
    model,
    displacement,
    isElectric: cc === ELECTRIC_CC,
    isPrimary: false,
  };
}

/** Edits `motorcycle`, or adds one when it is undefined. A save or a deletion closes the screen. */
export function useMotorcycleForm(motorcycle) {
  const { t } = useTranslation('garage');
  const { api } = useServices();
  const profileId = useProfileId();
  const [id] = useState(() => motorcycle?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(motorcycleFormSchema),
    defaultValues: toFormValues(motorcycle),
  });
  const { saveAndClose, closeWithToast, isSaving, errorMessage } = useSaveAndClose({
    hasChanges: form.formState.isDirty,
    saveValues: (values) => api.garage.saveMotorcycle(profileId, { id, ...values }),
    getSuccessMessage: (values) =>
      motorcycle ? t('form.saved') : t('form.added', { name: getMotorcycleName(values) }),
  });
  const deletion = useOnlineMutation({
    mutationFn: () => api.garage.deleteMotorcycle(profileId, id),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: getMotorcycleName(motorcycle) }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id, { onSuccess: () => closeWithToast(t('form.deleted')) });
  }

  return {
    id,
    form,
    submitForm: form.handleSubmit(saveAndClose),
    confirmDeletion,
    isSaving,
    isDeleting: deletion.isPending,
    errorMessage,
  };
}
