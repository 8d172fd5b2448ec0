import { SECOND_MS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useNow } from '../../hooks/common/useNow.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';

/** Counts down to `resendAt`. Give it `resendAt` as `key`, so that its clock restarts with it. */
export function ResendButton({ resendAt, isSending, onPress }) {
  const { t } = useTranslation('signIn');
  const seconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);
  if (seconds > 0) {
    return (
      <Text variant="control" color="textSecondary" align="center" style={styles.countdown}>
        {t('code.resendIn', { seconds })}
      </Text>
    );
  }
  return <TextButton disabled={isSending} label={t('code.resend')} onPress={onPress} />;
}

const styles = StyleSheet.create({ countdown: { paddingVertical: SPACING.md } });
