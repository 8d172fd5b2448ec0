import { getDistanceKm } from '@rafaga/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useFormat } from '../../../hooks/common/useFormat.js';
import { useServices } from '../../../hooks/common/useServices.js';
import { useStyles } from '../../../hooks/common/useStyles.js';
import { useRideStops } from '../../../hooks/rides/useRideStops.js';
import { showToast } from '../../../store/toastStore.js';
import { Text } from '../../common/Text.js';
import { TextButton } from '../../common/TextButton.js';
import { StopMarker } from '../../map/StopMarker.js';

function ItineraryRow({ order, isLast, label, trailing }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.line, order > 0 && styles.visibleLine]} />
        <StopMarker order={order} />
        <View style={[styles.line, !isLast && styles.visibleLine]} />
      </View>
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
          <TextButton icon={Navigation} label={t('detail.directions')} onPress={openDirections} />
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

const createStyles = (colors) => ({
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.border },
  label: { flex: 1, paddingVertical: SPACING.xs },
});
