import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function SwitchRow({ label, description, icon, value, onChange, disabled, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Switch
        // React Native does not translate `aria-label` on a Switch.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.brand}
        hitSlop={SPACING.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
