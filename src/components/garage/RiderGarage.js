import { sortGarage } from '@rafaga/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { useRiderProfile } from '../../hooks/riders/useRiderProfile.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { EmptyGarageIllustration } from '../illustrations/EmptyGarageIllustration.js';
import { GarageList } from './GarageList.js';
import { GarageListSkeleton } from './GarageListSkeleton.js';

/** Another rider's garage, read-only. `rideId` is a shared ride, which reveals a hidden rider. */
export function RiderGarage({ profileId, rideId }) {
  const { t } = useTranslation('garage');
  const insets = useSafeAreaInsets();
  const query = useRiderProfile({ profileId, rideId });
  const refreshProps = usePullToRefresh(query.refetch);
  const name = query.data?.profile.displayName;

  function renderGarage(rider) {
    if (!rider) return <EmptyState icon={Lock} title={t('private')} />;
    if (rider.motorcycles.length === 0) {
      return <EmptyState illustration={EmptyGarageIllustration} title={t('empty.riderTitle')} />;
    }
    return (
      <GarageList
        motorcycles={sortGarage(rider.motorcycles, rider.profile.primaryMotorcycleId)}
        bottomInset={insets.bottom}
        {...refreshProps}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={name ? t('riderGarage', { name }) : t('garage')} />
      <QueryBoundary query={query} skeleton={<GarageListSkeleton />}>
        {renderGarage}
      </QueryBoundary>
    </>
  );
}
