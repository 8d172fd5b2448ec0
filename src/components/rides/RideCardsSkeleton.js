import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { Card } from '../common/Card.js';
import { Divider } from '../common/Divider.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';

export function RideCardsSkeleton({ cardCount = 3 }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={84} height={84} radius={RADIUS.input} />
            <View style={styles.lines}>
              <SkeletonBlock width="55%" height={12} />
              <SkeletonBlock width="90%" height={18} />
              <SkeletonBlock width="65%" height={12} />
              <SkeletonBlock width="45%" height={18} />
            </View>
          </View>
          <Divider />
          <View style={styles.row}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width={84} height={SIZES.compactButton} radius={RADIUS.pill} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { gap: SPACING.md, padding: 14 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
