import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Shows `stats`, a list of `{ value, label, icon? }`, in equal columns. */
export function StatRow({ stats, isOnBrand = false, style }) {
  const { colors } = useTheme();
  const dividerStyle = {
    borderLeftWidth: 1,
    borderLeftColor: isOnBrand ? colors.onBrandTrack : colors.border,
  };
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ value, label, icon }, index) => (
        <View key={label} accessible style={[styles.column, index > 0 && dividerStyle]}>
          <View style={styles.valueRow}>
            {icon && <Icon icon={icon} color="accent" size={18} />}
            <Text
              variant="heading"
              color={isOnBrand ? 'white' : 'text'}
              align="center"
              style={styles.value}
            >
              {value}
            </Text>
          </View>
          <Text
            variant="secondary"
            color={isOnBrand ? 'onBrandSecondary' : 'textSecondary'}
            align="center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexShrink: 1, fontSize: 20, lineHeight: 26 },
});
