import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'textSecondary' },
  success: { background: 'successContainer', content: 'success' },
  warning: { background: 'warningContainer', content: 'warning' },
  danger: { background: 'errorContainer', content: 'error' },
  onBrand: { background: 'white', content: 'brandDeep' },
};

const COMPACT_HIT_SLOP = (SIZES.touchTarget - SIZES.compactButton) / 2;

/** `label` is the visible text; pass `aria-label` when the accessible name needs more context. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : 0}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && (
        <Icon icon={icon} color={content} size={isCompact ? 17 : 20} strokeWidth={2.4} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'cardTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: SIZES.compactButton, gap: 6, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
