import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { useIsShortScreen } from '../../hooks/common/useIsShortScreen.js';
import { ActionBar } from '../common/ActionBar.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Halo } from './Halo.js';

const ICON_COLORS = {
  info: { background: 'primary', content: 'onPrimary' },
  neutral: { background: 'textSecondary', content: 'background' },
  success: { background: 'live', content: 'white' },
  warning: { background: 'accent', content: 'ink' },
  error: { background: 'error', content: 'background' },
};

function StepIcon({ icon, tone, isBusy }) {
  const { colors } = useTheme();
  const { background, content } = ICON_COLORS[tone];
  const size = useIsShortScreen() ? 84 : 168;
  const circleStyle = { width: size / 2, height: size / 2, backgroundColor: colors[background] };
  return (
    <Halo size={size} color={background} ringOpacity={0.14} isPulsing={isBusy}>
      <View style={[styles.iconCircle, circleStyle]}>
        <Icon icon={icon} color={content} size={size * 0.23} />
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
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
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
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  centered: { alignItems: 'center' },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { gap: 6, paddingHorizontal: SPACING.sm },
});
