import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useServices } from '../../hooks/common/useServices.js';
import { getRegionForPoints, getRegionForRadius } from '../../utils/mapRegion.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { CoincidentRidesSheet } from './CoincidentRidesSheet.js';
import { RideCard } from './RideCard.js';
import { RideSearchFallback } from './RideSearchFallback.js';
import { RideSearchNotice } from './RideSearchNotice.js';
import { TagFilter } from './TagFilter.js';
import { useRideMarkers } from './useRideMarkers.js';
import { WindowSelector } from './WindowSelector.js';

const NO_RIDES = [];

/** Heights that the filters and one ride card cover. */
const FILTERS_HEIGHT = 120;
const CARD_HEIGHT = 190;

const getStartPoint = (ride) => ({ lat: ride.startLat, lng: ride.startLng });

/** The clustered map of a search, with the card of the selected ride, at first the nearest one. */
export function RideMapView({ search, criteria, originBar }) {
  const { t } = useTranslation('rides');
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const mapRef = useRef(null);
  const { origin, radiusKm, tags } = criteria;
  const searchRegion = useMemo(() => getRegionForRadius(origin, radiusKm), [origin, radiusKm]);
  const [region, setRegion] = useState(searchRegion);
  const [selectedRideId, setSelectedRideId] = useState(null);
  const [sheet, setSheet] = useState({ isOpen: false, rides: NO_RIDES });
  const rides = search.rides ?? NO_RIDES;
  const selectedRide = rides.find(({ id }) => id === selectedRideId) ?? rides[0];

  useEffect(() => {
    mapRef.current?.moveToRegion(searchRegion);
  }, [searchRegion]);

  function expandCluster(cluster) {
    const clusterRegion = getRegionForPoints(cluster.rides.map(getStartPoint));
    // `getRegionForPoints` has a minimum size, so a further zoom may be impossible.
    const canZoomIn = clusterRegion.lngDelta < region.lngDelta / 2;
    if (canZoomIn && !cluster.isCoincident) mapRef.current.moveToRegion(clusterRegion);
    else setSheet({ isOpen: true, rides: cluster.rides });
  }

  const markers = useRideMarkers({
    rides,
    region,
    selectedRideId: selectedRide?.id,
    onRidePress: (ride) => setSelectedRideId(ride.id),
    onClusterPress: expandCluster,
  });

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={searchRegion}
        markers={markers}
        circle={{ center: origin, radiusKm }}
        padding={{ top: insets.top + FILTERS_HEIGHT, bottom: CARD_HEIGHT }}
        onRegionChange={setRegion}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}>
        {originBar}
        <WindowSelector />
        {tags.length > 0 && <TagFilter />}
        <RideSearchNotice search={search} />
      </View>
      <View style={styles.overlay}>
        <IconButton
          icon={LocateFixed}
          label={t('map.recenter')}
          onPress={() => mapRef.current.moveToRegion(searchRegion)}
          style={styles.recenter}
        />
        {selectedRide ? (
          <RideCard ride={selectedRide} />
        ) : (
          <Card style={styles.fallback}>
            <RideSearchFallback isCompact search={search} criteria={criteria} />
          </Card>
        )}
      </View>
      <CoincidentRidesSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  overlay: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  recenter: { alignSelf: 'flex-end' },
  fallback: { padding: 0 },
});
