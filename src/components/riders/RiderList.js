import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { RiderRow } from './RiderRow.js';

function toListItems({ key, title, action, riders }) {
  const rows = riders.map((rider, index) => ({
    type: 'rider',
    key: rider.id,
    rider,
    isFirst: index === 0,
    isLast: index === riders.length - 1,
  }));
  const hasHeading = title !== undefined && rows.length > 0;
  return hasHeading ? [{ type: 'heading', key, title, action }, ...rows] : rows;
}

/**
 * Shows `sections`, a list of `{ key, title?, action?, riders }`, each as one card.
 * `bottomInset` keeps the last row clear of the home indicator on a stack screen.
 */
export function RiderList({
  sections,
  searchedType,
  header,
  footer,
  bottomInset = 0,
  onPressRider,
  onRefresh,
  onEndReached,
}) {
  const styles = useStyles(createStyles);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return (
        <SectionHeader isOverline title={item.title} action={item.action} style={styles.heading} />
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        <RiderRow rider={item.rider} searchedType={searchedType} onPress={onPressRider} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(toListItems)}
      renderItem={renderItem}
      keyExtractor={(item) => `${item.type}-${item.key}`}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      // Otherwise the list scrolls to keep its first row when a section arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: SPACING.lg + bottomInset }}
      {...refreshProps}
    />
  );
}

const createStyles = (colors) => ({
  heading: { marginTop: SPACING.sm },
  // A row extends one point under the next, so fractional offsets leave no gap in the card.
  row: { marginBottom: -1, paddingBottom: 1, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  footer: { paddingTop: SPACING.md },
});
