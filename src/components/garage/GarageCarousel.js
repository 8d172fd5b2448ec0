import { sortGarage } from '@rafaga/domain';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { MotorcycleCard } from './MotorcycleCard.js';

export const CAROUSEL_CARD_WIDTH = 236;
const CARD_INTERVAL = CAROUSEL_CARD_WIDTH + SPACING.md;

/** Shows at least one motorcycle, the primary one first. Its parent has the gutter as padding. */
export function GarageCarousel({ motorcycles, primaryMotorcycleId, onPress }) {
  const sortedMotorcycles = useMemo(
    () => sortGarage(motorcycles, primaryMotorcycleId),
    [motorcycles, primaryMotorcycleId],
  );

  if (motorcycles.length === 1) {
    return (
      <MotorcycleCard
        motorcycle={motorcycles[0]}
        isPrimary
        illustrationWidth={216}
        onPress={onPress}
      />
    );
  }

  return (
    <FlatList
      horizontal
      data={sortedMotorcycles}
      renderItem={({ item, index }) => (
        <MotorcycleCard
          motorcycle={item}
          isPrimary={index === 0}
          illustrationWidth={190}
          nameLineCount={1}
          onPress={onPress}
          style={styles.card}
        />
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      snapToInterval={CARD_INTERVAL}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

// The list extends past its cards so that it does not clip their shadows.
const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -SPACING.sm },
  content: { paddingLeft: GUTTER, paddingRight: GUTTER - SPACING.md, paddingVertical: SPACING.sm },
  card: { width: CAROUSEL_CARD_WIDTH, marginRight: SPACING.md },
});
