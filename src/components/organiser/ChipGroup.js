import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';

export function ChipGroup({ label, children }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
