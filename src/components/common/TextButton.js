import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/layout.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function TextButton({ label, icon, color = 'primary', style, ...props }) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon icon={icon} color={color} size={17} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
