import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/common/useTheme.js';

/** Draws a decorative lucide `icon` in the color token `color`. */
export function Icon({ icon: LucideIcon, color = 'text', size = 20, strokeWidth = 2 }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.icon}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
