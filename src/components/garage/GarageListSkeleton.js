import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { Skeleton } from '../common/Skeleton.js';
import { MotorcycleCardSkeleton } from './MotorcycleCardSkeleton.js';

export function GarageListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <MotorcycleCardSkeleton pictureHeight={147} />
      <MotorcycleCardSkeleton pictureHeight={147} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
