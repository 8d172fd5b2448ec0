import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat.js';
import {
  createClusterIndex,
  getClusterRides,
  getVisibleClusters,
  isClusterCoincident,
} from '../../utils/rideClusters.js';
import { CLUSTER_PIN_SIZE, ClusterPin, DATE_PIN_SIZE, DatePin } from './RidePins.js';

const TIP_ANCHOR = { x: 0.5, y: 1 };

/**
 * Returns the markers of the `rides` in `region`. A native marker is redrawn only when its key
 * changes, so each key holds what the marker shows.
 */
export function useRideMarkers({ rides, region, selectedRideId, onRidePress, onClusterPress }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const { width } = useWindowDimensions();
  const index = useMemo(() => createClusterIndex(rides), [rides]);

  function createRideMarker({ point, ride }) {
    const pin = {
      label: format.formatPattern(ride.startsAt, 'EEE d', ride.timeZone),
      isSelected: ride.id === selectedRideId,
      isCancelled: ride.status === 'cancelled',
    };
    return {
      key: [ride.id, ...Object.values(pin)].join('/'),
      point,
      ...DATE_PIN_SIZE,
      anchor: TIP_ANCHOR,
      element: <DatePin {...pin} />,
      label: `${ride.title}, ${pin.label}`,
      onPress: () => onRidePress(ride),
    };
  }

  function createClusterMarker({ point, clusterId, rideCount }) {
    return {
      key: `cluster/${clusterId}/${rideCount}`,
      point,
      ...CLUSTER_PIN_SIZE,
      element: <ClusterPin rideCount={rideCount} />,
      label: t('map.cluster', { count: rideCount }),
      onPress: () =>
        onClusterPress({
          rides: getClusterRides(index, clusterId),
          isCoincident: isClusterCoincident(index, clusterId),
        }),
    };
  }

  return getVisibleClusters(index, region, width)
    .map((cluster) => (cluster.ride ? createRideMarker(cluster) : createClusterMarker(cluster)))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}
