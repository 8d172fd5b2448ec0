import { canOfferStart, canShowCheckInCode } from '@rafaga/domain';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryBoundary } from '../../components/common/QueryBoundary.js';
import { RowsSkeleton } from '../../components/common/RowsSkeleton.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { CheckInCodeContent } from '../../components/ride-day/CheckInCodeContent.js';
import { StartRideButton } from '../../components/ride-day/StartRideButton.js';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { useRide } from '../../hooks/rides/useRide.js';

export function CheckInCodeScreen({ navigation, route }) {
  const { t } = useTranslation('rideDay');
  const profileId = useProfileId();
  const rideQuery = useRide(route.params.rideId);
  const ride = rideQuery.data;
  const canStart = ride && canOfferStart(ride, profileId);

  return (
    <ScrollScreen
      header={<ScreenHeader title={ride?.title} />}
      actions={canStart && <StartRideButton ride={ride} />}
    >
      <QueryBoundary query={rideQuery} skeleton={<RowsSkeleton />}>
        {() =>
          ride && canShowCheckInCode(ride, profileId) ? (
            <CheckInCodeContent ride={ride} />
          ) : (
            <EmptyState
              icon={QrCode}
              title={t('code.unavailable.title')}
              message={t('code.unavailable.message')}
            >
              <Button
                variant="tonal"
                label={t('actions.backToRide')}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}
