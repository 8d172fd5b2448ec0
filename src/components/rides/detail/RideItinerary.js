import { getDistanceKm } from '@rafaga/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useFormat } from '../../../hooks/common/useFormat.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { useRideStops } from '../../../hooks/rides/useRideStops.js';
import { showToast } from '../../../store/toastStore.js';
import { Text } from '../../common/Text.js';
import { TextButton } from '../../common/TextButton.js';
import { StopConnector } from '../../map/StopConnector.js';

function ItineraryRow({ order, isLast, label, trailing }) {
  return (
    <View style={styles.row}>
      <StopConnector order={order} isLast={isLast} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

/** The start and the stops, each with its straight-line distance from the previous point. */
export function RideItinerary({ ride }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const { system } = useServices();
  const { data: stops } = useRideStops(ride.id);
  const [start, ...stopPoints] = ride.routeCoordinates;

  // Cached stops can be older than the ride, and then belong to other points.
  function getStopLabel(point, index) {
    const stop = stops?.[index];
    const isSamePoint = stop?.lat === point.lat && stop.lng === point.lng;
    return isSamePoint ? stop.label : t('detail.stop', { order: index + 1 });
  }

  function openDirections() {
    system
      .openDirections(start)
      .catch(() => showToast({ message: t('detail.directionsFailed'), tone: 'error' }));
  }

  // The ride holds the points, so the rows do not wait for the labels, which may not be cached.
  return (
    <View>
      <ItineraryRow
        order={0}
        isLast={stopPoints.length === 0}
        label={ride.startLabel}
        trailing={
          ride.status !== 'cancelled' && (
            <TextButton icon={Navigation} label={t('detail.directions')} onPress={openDirections} />
          )
        }
      />
      {stopPoints.map((point, index) => (
        <ItineraryRow
          key={index}
          order={index + 1}
          isLast={index === stopPoints.length - 1}
          label={getStopLabel(point, index)}
          trailing={
            <Text variant="secondary" color="textSecondary">
              {format.formatKm(getDistanceKm(ride.routeCoordinates[index], point))}
            </Text>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1, paddingVertical: SPACING.xs },
});
