import { SECOND_MS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/common/useNow.js';
import { TextButton } from '../common/TextButton.js';

/** Counts down to `resendAt`. Give it `resendAt` as `key`, so that its clock restarts with it. */
export function ResendButton({ resendAt, isSending, onPress }) {
  const { t } = useTranslation('signIn');
  const seconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);
  if (seconds > 0)
    return <TextButton disabled color="text" label={t('code.resendIn', { seconds })} />;
  return <TextButton disabled={isSending} label={t('code.resend')} onPress={onPress} />;
}
