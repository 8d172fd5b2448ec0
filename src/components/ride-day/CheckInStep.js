import { ScrollView, StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { ActionBar } from '../common/ActionBar.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Halo } from './Halo.js';

function StepIcon({ icon, tone, isBusy }) {
  const { colors } = useTheme();
  const { content } = TONES[tone];
  return (
    <Halo size={184} color={content} ringOpacity={0.1} isPulsing={isBusy}>
      <View style={[styles.iconCircle, { backgroundColor: colors[content] }]}>
        <Icon icon={icon} color="background" size={42} />
      </View>
    </Halo>
  );
}

/** One step of the Check-in screen: `icon` or any `visual`, its text, `children`, and `actions`. */
export function CheckInStep({
  icon,
  tone = 'info',
  isBusy = false,
  visual,
  title,
  message,
  actions,
  children,
}) {
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {visual ?? (
          <View style={styles.centered}>
            <StepIcon icon={icon} tone={tone} isBusy={isBusy} />
          </View>
        )}
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  centered: { alignItems: 'center' },
  iconCircle: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { gap: 6, paddingHorizontal: SPACING.sm },
});
