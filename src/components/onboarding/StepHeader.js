import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Text } from '../common/Text.js';

const STEP_NUMBERS = [1, 2];

/** Shows which onboarding step this is, with `children` at the end. */
export function StepHeader({ stepNumber, children }) {
  const { t } = useTranslation('profile');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
      ))}
      <Text variant="overline" color="textSecondary" style={styles.label}>
        {t('onboarding.step', { number: stepNumber })}
      </Text>
      {children}
    </View>
  );
}

const createStyles = (colors) => ({
  header: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: GUTTER,
  },
  step: { width: 26, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  reachedStep: { backgroundColor: colors.primary },
  label: { flex: 1, marginLeft: SPACING.sm },
});
