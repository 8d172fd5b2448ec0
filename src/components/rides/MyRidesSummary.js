import { isRideListed } from '@rafaga/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useMyRides } from '../../hooks/rides/useMyRides.js';
import { useOpenRide } from '../../hooks/rides/useOpenRide.js';
import { useRecentlyJoinedRideIds } from '../../hooks/rides/useRecentlyJoinedRideIds.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { LiveBanner } from '../ride-day/LiveBanner.js';
import { RideCard } from './RideCard.js';

const NO_BREAK_SPACE = '\u00A0';

function NextRide({ ride, onPress }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const dateTime = useFormat().formatDateTime(ride.startsAt, ride.timeZone);

  return (
    <Touchable
      label={`${t('nextRide')}, ${ride.title}, ${dateTime}`}
      pressedScale={0.99}
      onPress={onPress}
      style={styles.nextRide}
    >
      <Icon icon={CalendarCheck} color="onPrimaryContainer" size={22} />
      <View style={styles.texts}>
        <Text variant="caption" color="onPrimaryContainer">
          {`${t('nextRide')} · ${dateTime.replace(/ /g, NO_BREAK_SPACE)}`}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1}>
          {ride.title}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="onPrimaryContainer" size={18} />
    </Touchable>
  );
}

/** My rides under way, my next ride and the rides that I have not published yet, whatever the filters. */
export function MyRidesSummary() {
  const myRides = useMyRides();
  const openRide = useOpenRide();
  const now = useNow();
  const recentlyJoinedIds = useRecentlyJoinedRideIds();
  const rides = myRides.map(({ ride }) => ride);
  const upcomingRides = rides.filter(
    (ride) => !ride.isPending && ride.status === 'scheduled' && isRideListed(ride, now),
  );
  const [nextRide] = upcomingRides;
  // A row inserted by a join would move the tapped card, so it waits for the screen's next focus.
  const showsNextRide = upcomingRides.some(({ id }) => !recentlyJoinedIds.includes(id));

  return (
    <>
      {myRides.map(({ ride, participation }) =>
        ride.isPending ? null : (
          <LiveBanner
            key={ride.id}
            ride={ride}
            participation={participation}
            onPress={() => openRide(ride)}
          />
        ),
      )}
      {showsNextRide && <NextRide ride={nextRide} onPress={() => openRide(nextRide)} />}
      {rides
        .filter((ride) => ride.isPending)
        .map((ride) => (
          <RideCard key={ride.id} ride={ride} />
        ))}
    </>
  );
}

const createStyles = (colors) => ({
  nextRide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.primaryHalo,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
});
