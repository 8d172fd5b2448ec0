import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { Card } from '../common/Card.js';
import { Notice } from '../common/Notice.js';
import { RowGroup } from '../common/RowGroup.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { StatRow } from '../common/StatRow.js';
import { HistoryRow } from './HistoryRow.js';

/** Returns `[{ title, rides }]` in the order of `rides`. */
function groupByMonth(rides, formatPattern) {
  const ridesByTitle = new Map();
  for (const ride of rides) {
    const title = formatPattern(ride.startsAt, 'LLLL yyyy', ride.timeZone);
    ridesByTitle.set(title, [...(ridesByTitle.get(title) ?? []), ride]);
  }
  return Array.from(ridesByTitle, ([title, monthRides]) => ({ title, rides: monthRides }));
}

function renderMonth({ item: month }) {
  return (
    <View style={styles.block}>
      <SectionHeader title={month.title} isOverline />
      <RowGroup>
        {month.rides.map((ride) => (
          <HistoryRow key={ride.id} ride={ride} />
        ))}
      </RowGroup>
    </View>
  );
}

function Totals() {
  const { t } = useTranslation('rideDay');
  const { formatNumber } = useFormat();
  const { checkedInRideCount, totalKm } = useMyProfile();
  const stats = [
    {
      value: formatNumber(checkedInRideCount),
      label: t('history.rides', { count: checkedInRideCount }),
    },
    { value: formatNumber(totalKm), label: t('history.ridden') },
  ];
  return (
    <View style={styles.block}>
      <Card>
        <StatRow stats={stats} />
      </Card>
    </View>
  );
}

function Footer({ query }) {
  const { t } = useTranslation('rideDay');
  if (query.isFetchingNextPage || query.isLoading)
    return <RowsSkeleton rowCount={2} style={styles.block} />;
  if (!query.isFetchNextPageError && !query.isLoadingError) return null;

  const action = { label: t('actions.retry'), onPress: () => query.fetchNextPage() };
  return (
    <View style={styles.block}>
      <Notice tone="neutral" message={t('history.moreFailed')} action={action} />
    </View>
  );
}

/** `query` is the infinite query that loads more of `rides`. */
export function HistoryList({ rides, query }) {
  const { formatPattern } = useFormat();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={groupByMonth(rides, formatPattern)}
      keyExtractor={(month) => month.title}
      renderItem={renderMonth}
      ListHeaderComponent={<Totals />}
      ListFooterComponent={<Footer query={query} />}
      onEndReached={loadNextPage}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: GUTTER, paddingVertical: 6 } });
