import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { Text } from '../../components/common/Text.js';
import { LanguageRows } from '../../components/settings/LanguageRows.js';
import { SignOutRow } from '../../components/settings/SignOutRow.js';
import { SPACING } from '../../constants/layout.js';
import { useServices } from '../../hooks/common/useServices.js';

const CREDIT_KEYS = ['municipalityCredit', 'placeCredit', 'creditNote'];

function Section({ title, children }) {
  return (
    <View>
      <SectionHeader isOverline title={title} />
      {children}
    </View>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('me');
  const { config } = useServices();
  const openDocument = (documentId) => navigation.navigate('Legal', { documentId });

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <Section title={t('settings.language')}>
        <LanguageRows />
      </Section>
      <Section title={t('settings.privacy')}>
        <RowGroup>
          <ListRow
            icon={Ban}
            title={t('settings.blockedRiders')}
            onPress={() => navigation.navigate('BlockedRiders')}
          />
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacyPolicy')}
            onPress={() => openDocument('privacy')}
          />
          <ListRow
            icon={FileText}
            title={t('settings.terms')}
            onPress={() => openDocument('terms')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            icon={UserRoundPen}
            title={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <SignOutRow />
          <ListRow
            icon={Trash2}
            tone="error"
            title={t('settings.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.credits')}>
        <Card style={styles.credits}>
          {CREDIT_KEYS.map((key) => (
            <Text key={key} variant="secondary" color="textSecondary">
              {t(`settings.${key}`)}
            </Text>
          ))}
        </Card>
      </Section>
      <Text variant="label" color="textSecondary" align="center" style={styles.version}>
        {t('settings.version', { version: config.version })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  credits: { gap: SPACING.sm },
  version: { marginTop: SPACING.sm },
});
