import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { useMyRideKind } from '../../hooks/me/useMyRideKind.js';
import { getErrorMessage } from '../../i18n/index.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Notice } from '../common/Notice.js';
import { QueryFallback } from '../common/QueryFallback.js';
import { RowGroup } from '../common/RowGroup.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { Spinner } from '../common/Spinner.js';
import { EmptyRidesIllustration } from '../illustrations/EmptyRidesIllustration.js';
import { RideRow } from '../rides/RideRow.js';

function NextPageStatus({ query }) {
  const { t } = useTranslation('me');
  if (!query.hasNextPage) return null;
  if (query.isFetching || !query.error) return <Spinner style={styles.item} />;

  const retryAction = { label: t('actions.retry'), onPress: () => query.fetchNextPage() };
  return (
    <View style={styles.item}>
      <Notice
        tone="neutral"
        title={t('rides.loadMoreFailed')}
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    </View>
  );
}

/** Every ride of `query`, a page at a time when it has pages. `kind` is `joined` or `organised`. */
export function MyRideList({ kind, query }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(query.refetch);
  const { title, emptyTitle, emptyMessage, emptyAction } = useMyRideKind(kind);

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  const placeholder = query.data ? (
    <EmptyState illustration={EmptyRidesIllustration} title={emptyTitle} message={emptyMessage}>
      <Button {...emptyAction} />
    </EmptyState>
  ) : (
    <QueryFallback query={query} skeleton={<RowsSkeleton style={styles.item} />} />
  );

  return (
    <Screen>
      <ScreenHeader title={title} />
      <FlashList
        data={query.data}
        keyExtractor={(ride) => ride.id}
        renderItem={({ item: ride }) => (
          <View style={styles.item}>
            <RowGroup>
              <RideRow
                ride={ride}
                onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
              />
            </RowGroup>
          </View>
        )}
        ListEmptyComponent={placeholder}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={loadNextPage}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
