import { zodResolver } from '@hookform/resolvers/zod';
import { reportFormSchema } from '@rafaga/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useServices } from '../common/useServices.js';

/** `subject` is `{ subjectType, subjectId }`. Retries reuse one `reportId`. */
export function useReportForm(subject) {
  const { t } = useTranslation('riders');
  const { api } = useServices();
  const navigation = useNavigation();
  const [reportId] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: null, details: '' },
  });
  const allowExit = useDiscardGuard(formState.dirtyFields.details === true);

  const { mutate, isPending, errorMessage } = useOnlineMutation({
    namespace: 'riders',
    showsErrorInline: true,
    mutationFn: (values) => api.riders.reportContent({ reportId, ...subject, ...values }),
    onSuccess: () => showToast({ message: t('report.done') }),
  });

  function closeScreen() {
    allowExit();
    navigation.goBack();
  }

  const submitReport = handleSubmit((values) => mutate(values, { onSuccess: closeScreen }));
  return { control, submitReport, isPending, errorMessage };
}
