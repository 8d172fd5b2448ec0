import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';

/** The fixed bar at the bottom of a stack screen, which holds its primary action. */
export function ActionBar({ style, ...props }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }, style]} {...props} />
  );
}

const createStyles = (colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
