import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useStyles.js';
import { StopMarker } from './StopMarker.js';

/** The marker of one row in a list of route points, with the line to the rows above and below. */
export function StopConnector({ order, isLast }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.column}>
      <View style={[styles.segment, order > 0 && styles.line]} />
      <StopMarker order={order} />
      <View style={[styles.segment, !isLast && styles.line]} />
    </View>
  );
}

const createStyles = (colors) => ({
  column: { alignSelf: 'stretch', alignItems: 'center' },
  segment: { flex: 1, width: 2 },
  line: { backgroundColor: colors.border },
});
