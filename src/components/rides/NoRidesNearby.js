import { SEARCH_RADIUS_KM } from '@rafaga/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useIsShortScreen } from '../../hooks/common/useIsShortScreen.js';
import { useNearestRide } from '../../hooks/rides/useNearestRide.js';
import { setRideFilters } from '../../store/rideFilterStore.js';
import { getWidenedRadius } from '../../utils/searchRadius.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { TextButton } from '../common/TextButton.js';
import { EmptyRidesIllustration } from '../illustrations/EmptyRidesIllustration.js';

/** The empty result of `criteria`. `isCompact` omits the illustration, for the card over the map. */
export function NoRidesNearby({ criteria, isCompact = false }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const { data: nearestRide } = useNearestRide(criteria);
  const { radiusKm, windowId, tags } = criteria;
  const canWiden = radiusKm < SEARCH_RADIUS_KM.max;
  const hasNarrowFilters = tags.length > 0 || (!canWiden && windowId !== 'all');

  const message = nearestRide
    ? t(`empty.nearest.${windowId}`, {
        locality: nearestRide.startLocality,
        distance: format.formatKm(nearestRide.distanceKm),
      })
    : t('empty.none', { radius: format.formatKm(radiusKm) });

  return (
    <EmptyState
      illustration={isCompact || isShortScreen ? null : EmptyRidesIllustration}
      title={t('empty.title')}
      message={message}
    >
      {canWiden && (
        <Button
          isCompact={isCompact}
          label={t('empty.widenRadius')}
          onPress={() => setRideFilters({ radiusKm: getWidenedRadius(radiusKm, nearestRide) })}
        />
      )}
      <Button
        isCompact={isCompact}
        variant={canWiden ? 'tonal' : 'primary'}
        label={t('createRide')}
        onPress={() => navigation.navigate('RideForm', {})}
      />
      {hasNarrowFilters && (
        <TextButton
          label={t('empty.clearFilters')}
          onPress={() => setRideFilters({ tags: [], windowId: 'all' })}
        />
      )}
    </EmptyState>
  );
}
