import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card.js';
import { SkeletonBlock } from '../common/Skeleton.js';

export function MotorcycleCardSkeleton({ pictureHeight, style }) {
  return (
    <Card style={[styles.card, style]}>
      <SkeletonBlock height={pictureHeight} radius={0} />
      <View style={styles.texts}>
        <SkeletonBlock width="65%" height={16} />
        <SkeletonBlock width="40%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  texts: { gap: 6, padding: 14 },
});
