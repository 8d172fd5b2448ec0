import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryBoundary } from '../../components/common/QueryBoundary.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Spinner } from '../../components/common/Spinner.js';
import { CheckInFlow } from '../../components/ride-day/CheckInFlow.js';
import { useRide } from '../../hooks/rides/useRide.js';

export function CheckInScreen({ route }) {
  const { t } = useTranslation('rideDay');
  const rideQuery = useRide(route.params.rideId);

  return (
    <Screen>
      <ScreenHeader title={rideQuery.data?.title ?? t('actions.checkIn')} isModal />
      <QueryBoundary query={rideQuery} skeleton={<Spinner size="large" />}>
        {(ride) =>
          ride ? (
            <CheckInFlow key={ride.id} ride={ride} />
          ) : (
            <EmptyState icon={SearchX} title={t('errors.ride-not-found')} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
