import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** The header of a stack screen: Back (or Close when `isModal`), the title, and `children` at the end. */
export function ScreenHeader({ title, isModal = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ArrowLeft}
        label={t(isModal ? 'actions.close' : 'actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="section" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
