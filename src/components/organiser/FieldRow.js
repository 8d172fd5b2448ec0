import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 136;

/** Lays fields side by side, or stacks them when large text would not fit. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 } });
