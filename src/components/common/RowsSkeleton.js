import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { Card } from './Card.js';
import { Skeleton, SkeletonBlock } from './Skeleton.js';

/** The loading state of a card of two-line rows. */
export function RowsSkeleton({ rowCount = 5, style }) {
  return (
    <Skeleton style={style}>
      <Card style={styles.card}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={44} height={44} radius={RADIUS.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
