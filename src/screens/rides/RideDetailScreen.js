import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { EmptyRidesIllustration } from '../../components/illustrations/EmptyRidesIllustration.js';
import { RideDetail } from '../../components/rides/detail/RideDetail.js';
import { RideDetailSkeleton } from '../../components/rides/detail/RideDetailSkeleton.js';
import { useRide } from '../../hooks/rides/useRide.js';

function RideNotFound() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={EmptyRidesIllustration}
      title={t('detail.notFound.title')}
      message={t('detail.notFound.message')}
    >
      <Button
        label={t('detail.notFound.action')}
        onPress={() => navigation.popTo('MainTabs', { screen: 'Rides' })}
      />
    </EmptyState>
  );
}

export function RideDetailScreen() {
  const query = useRide(useRoute().params.rideId);
  if (query.data) return <RideDetail key={query.data.id} ride={query.data} />;

  return (
    <Screen>
      <ScreenHeader />
      {query.data === null ? (
        <RideNotFound />
      ) : (
        <QueryFallback query={query} skeleton={<RideDetailSkeleton />} />
      )}
    </Screen>
  );
}
