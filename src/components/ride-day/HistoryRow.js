import { getCheckInPoints } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useOpenRide } from '../../hooks/rides/useOpenRide.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';
import { RouteThumbnail } from '../rides/RouteThumbnail.js';

/** A ride that I checked in to, with the km and points that it added. */
export function HistoryRow({ ride }) {
  const { t } = useTranslation('rideDay');
  const { formatDate, formatKm } = useFormat();
  const openRide = useOpenRide();
  const subtitle = `${formatDate(ride.startsAt, ride.timeZone)} · ${ride.startLocality}`;
  const kmText = formatKm(ride.km);
  const pointsText = t('history.points', { points: getCheckInPoints(ride.km) });

  return (
    <ListRow
      label={[ride.title, subtitle, kmText, pointsText].join(', ')}
      leading={<RouteThumbnail points={ride.routeCoordinates} size={56} />}
      title={ride.title}
      subtitle={subtitle}
      trailing={
        <View style={styles.figures}>
          <Text variant="bodyStrong">{kmText}</Text>
          <Text variant="caption" color="success">
            {pointsText}
          </Text>
        </View>
      }
      onPress={() => openRide(ride)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  figures: { alignItems: 'flex-end', gap: 2 },
});
