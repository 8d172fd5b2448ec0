import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { RideForm } from '../../components/organiser/RideForm.js';
import { RideFormSkeleton } from '../../components/organiser/RideFormSkeleton.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useRide } from '../../hooks/rides/useRide.js';
import { useRideStops } from '../../hooks/rides/useRideStops.js';
import { getNewRideValues, getRepeatValues, getRideValues } from '../../utils/rideFormValues.js';

/** Loads the ride to edit or repeat. The form takes its initial values once, from the first data. */
function StoredRideForm({ rideId, isRepeat, now }) {
  const { t } = useTranslation('organiser');
  const rideQuery = useRide(rideId);
  const stopsQuery = useRideStops(rideId);
  const { data: ride } = rideQuery;
  const { data: stops } = stopsQuery;
  const title = t(isRepeat ? 'form.repeatTitle' : 'form.editTitle');

  if (!ride || !stops) {
    return (
      <Screen>
        <ScreenHeader isModal title={title} />
        {ride === null ? (
          <EmptyState icon={SearchX} title={t('errors.ride-not-found')} />
        ) : (
          <QueryFallback query={ride ? stopsQuery : rideQuery} skeleton={<RideFormSkeleton />} />
        )}
      </Screen>
    );
  }
  if (isRepeat) return <RideForm title={title} initialValues={getRepeatValues(ride, stops, now)} />;
  return <RideForm title={title} initialValues={getRideValues(ride, stops)} savedRide={ride} />;
}

/** Params: none to create a ride, `rideId` to edit, `repeatRideId` to repeat, or a refused `draft`. */
export function RideFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('organiser');
  const now = useNow();
  const { rideId, repeatRideId, draft } = params;

  if (rideId || repeatRideId)
    return <StoredRideForm rideId={rideId ?? repeatRideId} isRepeat={!rideId} now={now} />;
  return (
    <RideForm
      title={t('form.createTitle')}
      initialValues={draft?.values ?? getNewRideValues(now)}
      draft={draft}
    />
  );
}
