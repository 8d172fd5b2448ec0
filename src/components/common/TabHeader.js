import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { Text } from './Text.js';

/** The large title of a tab, with `children` at the end. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
