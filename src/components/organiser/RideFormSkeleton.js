import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';
import { FieldRow } from './FieldRow.js';

function FieldSkeleton({ height = SIZES.input, radius = RADIUS.input }) {
  return (
    <View style={styles.field}>
      <SkeletonBlock width={64} />
      <SkeletonBlock height={height} radius={radius} />
    </View>
  );
}

export function RideFormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      <FieldSkeleton />
      <FieldRow>
        <FieldSkeleton />
        <FieldSkeleton />
      </FieldRow>
      <FieldSkeleton height={280} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  field: { gap: SPACING.sm },
});
