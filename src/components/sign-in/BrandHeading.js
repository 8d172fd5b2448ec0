import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Text } from '../common/Text.js';
import { Logo } from '../illustrations/Logo.js';

export function BrandHeading() {
  const { t } = useTranslation('signIn');
  return (
    <View style={styles.heading}>
      <View style={styles.brand}>
        <Logo width={60} height={60} aria-hidden />
        <Text role="heading" variant="display" color="white">
          Ráfaga
        </Text>
      </View>
      <Text color="onBrandSecondary" style={styles.tagline}>
        {t('tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: -6 },
  tagline: { fontSize: 17, lineHeight: 25 },
});
