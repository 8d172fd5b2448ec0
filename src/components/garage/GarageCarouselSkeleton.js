import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { Skeleton } from '../common/Skeleton.js';
import { CAROUSEL_CARD_WIDTH } from './GarageCarousel.js';
import { MotorcycleCardSkeleton } from './MotorcycleCardSkeleton.js';

export function GarageCarouselSkeleton() {
  return (
    <Skeleton style={styles.row}>
      <MotorcycleCardSkeleton pictureHeight={131} style={styles.card} />
      <MotorcycleCardSkeleton pictureHeight={131} style={styles.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginRight: -GUTTER, overflow: 'hidden' },
  card: { width: CAROUSEL_CARD_WIDTH },
});
