import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryBoundary } from '../../components/common/QueryBoundary.js';
import { RowsSkeleton } from '../../components/common/RowsSkeleton.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { EmptyRidesIllustration } from '../../components/illustrations/EmptyRidesIllustration.js';
import { HistoryList } from '../../components/ride-day/HistoryList.js';
import { useHistory, useRecentHistory } from '../../hooks/ride-day/useHistory.js';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation('rideDay');
  const historyQuery = useHistory();
  const recentQuery = useRecentHistory();
  // The rows that Me has cached stand in until the first page arrives, also offline.
  const rides = historyQuery.data ?? recentQuery.data;
  const header = <ScreenHeader title={t('history.title')} />;

  if (rides?.length > 0) {
    return (
      <Screen>
        {header}
        <HistoryList rides={rides} query={historyQuery} />
      </Screen>
    );
  }

  return (
    <ScrollScreen header={header}>
      <QueryBoundary query={historyQuery} skeleton={<RowsSkeleton />}>
        {() => (
          <EmptyState
            illustration={EmptyRidesIllustration}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
          >
            <Button
              label={t('history.empty.action')}
              onPress={() => navigation.popTo('MainTabs', { screen: 'Rides' })}
            />
          </EmptyState>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
