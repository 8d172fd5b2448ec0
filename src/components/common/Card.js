import { View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';

export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...props} />;
}

const createStyles = (colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
});
