import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, SPACING } from '../../../constants/layout.js';
import { Card } from '../../common/Card.js';
import { Skeleton, SkeletonBlock } from '../../common/Skeleton.js';

const STOP_WIDTHS = ['70%', '40%', '55%'];

export function RideDetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={180} radius={RADIUS.sheet} style={styles.map} />
      <Card style={styles.sheet}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="85%" height={24} />
        <SkeletonBlock width="45%" height={22} />
        <SkeletonBlock height={48} />
        {STOP_WIDTHS.map((width) => (
          <View key={width} style={styles.stop}>
            <SkeletonBlock width={28} height={28} radius={RADIUS.pill} />
            <SkeletonBlock width={width} />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.lg, overflow: 'hidden' },
  map: { width: 'auto', marginHorizontal: GUTTER },
  sheet: {
    flex: 1,
    gap: SPACING.lg,
    padding: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderRadius: 0,
  },
  stop: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
