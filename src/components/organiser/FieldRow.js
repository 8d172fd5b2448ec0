import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/typography.js';

/** Lays two fields side by side, or stacks them when large text would not fit in `minWidths`. */
export function FieldRow({ minWidths = [136, 136], children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field, index) => (
        <View style={{ flex: 1, minWidth: minWidths[index] * Math.min(fontScale, MAX_FONT_SCALE) }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
