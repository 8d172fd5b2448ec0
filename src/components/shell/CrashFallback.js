import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Screen } from '../common/Screen.js';

export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen style={styles.screen}>
      <EmptyState icon={Wrench} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.action')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ screen: { justifyContent: 'center' } });
