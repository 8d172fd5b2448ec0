import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { getStatusKey, RideStatusTag } from './RideStatusTag.js';
import { RouteThumbnail } from './RouteThumbnail.js';

/** A compact ride for a card or `RowGroup`. `trailing` replaces the status tag and the chevron. */
export function RideRow({ ride, onPress, trailing }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const dateTime = format.formatDateTime(ride.startsAt, ride.timeZone);
  const summary = `${ride.startLocality} · ${format.formatKm(ride.km)}`;
  const statusKey = getStatusKey(ride);
  const labelParts = [ride.title, dateTime, summary, statusKey && t(`status.${statusKey}`)];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      pressedScale={0.99}
      onPress={onPress}
      style={styles.row}
    >
      <RouteThumbnail points={ride.routeCoordinates} size={56} />
      <View style={styles.texts}>
        <Text variant="overline" color="primary">
          {dateTime}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {ride.title}
        </Text>
        <View style={styles.summary}>
          {!trailing && <RideStatusTag ride={ride} />}
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.summaryText}
          >
            {summary}
          </Text>
        </View>
      </View>
      {trailing ?? <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summaryText: { flex: 1 },
});
