import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useLatestRide } from '../../hooks/rides/useLatestRide.js';
import { useMembership } from '../../hooks/rides/useMembership.js';
import { useOpenRide } from '../../hooks/rides/useOpenRide.js';
import { Card } from '../common/Card.js';
import { Divider } from '../common/Divider.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { RideCardButton } from './RideCardButton.js';
import { RideCardFigures } from './RideCardFigures.js';
import { RouteThumbnail } from './RouteThumbnail.js';
import { TagChips } from './TagChips.js';

function useStartText(locality, distanceKm) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  if (distanceKm === undefined) return locality;
  if (distanceKm < 1) return t('card.startVeryNear', { locality });
  return t('card.start', { locality, distance: format.formatKm(distanceKm) });
}

/**
 * A search result, with `distanceKm` when it has one. The card subscribes to its own ride and
 * membership, so a join renders no other card.
 */
export const RideCard = memo(function RideCard({ ride: listedRide, style }) {
  const format = useFormat();
  const openRide = useOpenRide();
  const ride = useLatestRide(listedRide);
  const membership = useMembership(ride);
  const dateTime = format.formatDateTime(ride.startsAt, ride.timeZone);
  const startText = useStartText(ride.startLocality, listedRide.distanceKm);
  const isCancelled = ride.status === 'cancelled';
  const handleOpen = () => openRide(ride);

  return (
    <Card testID={`ride-card-${ride.id}`} style={[styles.card, style]}>
      <Touchable
        label={[ride.title, dateTime, startText].join(', ')}
        pressedScale={0.99}
        onPress={handleOpen}
        style={styles.summary}
      >
        <RouteThumbnail points={ride.routeCoordinates} />
        <View style={styles.texts}>
          <Text
            variant="overline"
            color={isCancelled ? 'textSecondary' : 'primary'}
            style={isCancelled && styles.cancelled}
          >
            {dateTime}
          </Text>
          <Text
            variant="cardTitle"
            color={isCancelled ? 'textSecondary' : 'text'}
            numberOfLines={3}
          >
            {ride.title}
          </Text>
          <View style={styles.start}>
            <Icon icon={MapPin} color="textSecondary" size={14} />
            <Text variant="secondary" color="textSecondary" style={styles.startText}>
              {startText}
            </Text>
          </View>
          <TagChips tags={ride.tags} style={styles.tags} />
        </View>
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <RideCardFigures
          ride={ride}
          participantCount={membership.participantCount}
          onPress={handleOpen}
        />
        <RideCardButton ride={ride} membership={membership} onOpen={handleOpen} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 0, paddingBottom: 10 },
  summary: { flexDirection: 'row', gap: SPACING.md, paddingTop: 14, paddingBottom: SPACING.md },
  texts: { flex: 1, gap: 2 },
  cancelled: { textDecorationLine: 'line-through' },
  start: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  startText: { flex: 1 },
  tags: { marginTop: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
