import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecentHistory } from '../../hooks/ride-day/useHistory.js';
import { ListRow } from '../common/ListRow.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { RowGroup } from '../common/RowGroup.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { HistoryRow } from './HistoryRow.js';

export function HistorySection() {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const historyQuery = useRecentHistory();
  const openHistory = () => navigation.navigate('History');
  const seeAllAction = {
    label: t('actions.seeAll'),
    'aria-label': t('history.seeAll'),
    onPress: openHistory,
  };

  return (
    <View>
      <SectionHeader
        title={t('history.title')}
        action={historyQuery.data?.length === 0 ? null : seeAllAction}
      />
      <QueryBoundary query={historyQuery} skeleton={<RowsSkeleton rowCount={2} />} isCompact>
        {(rides) => (
          <RowGroup>
            {rides.map((ride) => (
              <HistoryRow key={ride.id} ride={ride} />
            ))}
            {rides.length === 0 && (
              <ListRow
                icon={Route}
                title={t('history.empty.title')}
                subtitle={t('history.empty.message')}
                onPress={openHistory}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </View>
  );
}
