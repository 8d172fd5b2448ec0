import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { Text } from '../common/Text.js';

function LegalLink({ documentId, children }) {
  const navigation = useNavigation();
  return (
    <Text
      role="link"
      variant="label"
      color="primary"
      onPress={() => navigation.navigate('Legal', { documentId })}
    >
      {children}
    </Text>
  );
}

export function LegalConsent() {
  const { t } = useTranslation('signIn');
  const links = {
    terms: <LegalLink documentId="terms" />,
    privacy: <LegalLink documentId="privacy" />,
  };
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      <Trans t={t} i18nKey="email.terms" components={links} />
    </Text>
  );
}
