import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { RefusedRideNotices } from '../organiser/RefusedRideNotices.js';
import { MyRidesSummary } from './MyRidesSummary.js';
import { RideCard } from './RideCard.js';
import { RideCardsSkeleton } from './RideCardsSkeleton.js';
import { RideSearchFallback } from './RideSearchFallback.js';
import { RideSearchNotice } from './RideSearchNotice.js';
import { TagFilter } from './TagFilter.js';
import { WindowSelector } from './WindowSelector.js';

/** A change of filters must show its nearest rides, not scroll to keep the previous first one. */
const NO_POSITION_MAINTENANCE = { disabled: true };

const getRideId = (ride) => ride.id;
const renderRide = ({ item }) => <RideCard ride={item} style={styles.card} />;

/** Renders the page that follows the listed rides: loading, failed or not stored on the device. */
function NextPageFallback({ search }) {
  if (!search.hasNextPage || search.rides.length === 0) return null;
  return <QueryFallback isCompact query={search} skeleton={<RideCardsSkeleton cardCount={1} />} />;
}

export function RideList({ search, criteria, originBar }) {
  const listRef = useRef(null);
  const refreshProps = usePullToRefresh(search.refetch);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={search.rides ?? []}
      keyExtractor={getRideId}
      renderItem={renderRide}
      ListHeaderComponent={
        <View style={styles.header}>
          {originBar}
          <View style={styles.filters}>
            <WindowSelector />
            <TagFilter />
          </View>
          <RefusedRideNotices />
          <MyRidesSummary />
          <RideSearchNotice search={search} />
        </View>
      }
      ListEmptyComponent={<RideSearchFallback search={search} criteria={criteria} />}
      ListFooterComponent={<NextPageFallback search={search} />}
      onEndReached={search.loadMore}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  header: { gap: 10, paddingTop: 2, paddingBottom: SPACING.md },
  filters: { gap: 6, marginBottom: -SPACING.xs },
  card: { marginBottom: SPACING.md },
});
