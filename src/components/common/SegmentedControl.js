import { View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Chooses one of `options`, a list of `{ value, label }`. `label` names the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="control"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 34,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input - 3,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.card },
  label: { fontSize: 13, lineHeight: 16 },
});
