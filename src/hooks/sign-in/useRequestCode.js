import { SECOND_MS, SIGN_IN_CODE } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useServices } from '../common/useServices.js';

/** `mutate(email)` requests a code and resolves to `resendAt`, the time when the next may be requested. */
export function useRequestCode({ onSuccess }) {
  const { t, i18n } = useTranslation('signIn');
  const { api } = useServices();

  async function requestCode(email) {
    try {
      await api.session.requestCode(email, i18n.language);
      return Date.now() + SIGN_IN_CODE.resendDelayMs;
    } catch (error) {
      // A wait within the resend delay means that a code was sent moments ago and is still valid.
      const waitMs =
        error.reason === 'rate-limited' ? error.details.retryAfterSeconds * SECOND_MS : Infinity;
      if (waitMs <= SIGN_IN_CODE.resendDelayMs) return Date.now() + waitMs;
      throw error;
    }
  }

  const mutation = useOnlineMutation({
    mutationFn: requestCode,
    namespace: 'signIn',
    showsErrorInline: true,
    onSuccess,
  });
  if (mutation.error?.reason !== 'rate-limited') return mutation;
  const minutes = Math.ceil(mutation.error.details.retryAfterSeconds / 60);
  return { ...mutation, errorMessage: t('waitMinutes', { minutes }) };
}
