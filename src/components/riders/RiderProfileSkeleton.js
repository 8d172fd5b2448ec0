import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';

export function RiderProfileSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.header}>
        <SkeletonBlock width={60} height={60} radius={RADIUS.pill} />
        <View style={styles.lines}>
          <SkeletonBlock width="60%" height={20} />
          <SkeletonBlock width="40%" />
        </View>
      </View>
      <SkeletonBlock height={136} radius={RADIUS.feature} />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock width="70%" height={190} radius={RADIUS.card} />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock height={140} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
