import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMyRideKind } from '../../hooks/me/useMyRideKind.js';
import { ListRow } from '../common/ListRow.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { RowGroup } from '../common/RowGroup.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { RideRow } from '../rides/RideRow.js';

const PREVIEW_ROW_COUNT = 3;

/** The first rides of `query`. `kind` is `joined` or `organised`. */
export function MyRidesSection({ kind, query }) {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const { title, icon, emptyTitle, emptyMessage, emptyAction } = useMyRideKind(kind);
  const seeAllAction = {
    label: t('actions.seeAll'),
    'aria-label': t('rides.seeAll', { title }),
    onPress: () => navigation.navigate('MyRides', { kind }),
  };

  return (
    <View>
      <SectionHeader title={title} action={query.data?.length > 0 && seeAllAction} />
      <QueryBoundary isCompact query={query} skeleton={<RowsSkeleton rowCount={1} />}>
        {(rides) => (
          <RowGroup>
            {rides.slice(0, PREVIEW_ROW_COUNT).map((ride) => (
              <RideRow
                key={ride.id}
                ride={ride}
                onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
              />
            ))}
            {rides.length === 0 && (
              <ListRow
                icon={icon}
                title={emptyTitle}
                subtitle={emptyMessage}
                onPress={emptyAction.onPress}
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </View>
  );
}
