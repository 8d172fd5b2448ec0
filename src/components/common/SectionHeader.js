import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';

/** `action` holds the props of a `TextButton`. `isOverline` is the small heading of a list group. */
export function SectionHeader({ title, action, isOverline = false, style }) {
  return (
    <View style={[styles.header, isOverline && styles.overline, style]}>
      <Text
        role="heading"
        variant={isOverline ? 'overline' : 'section'}
        color={isOverline ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  overline: { minHeight: 32 },
  title: { flex: 1 },
});
