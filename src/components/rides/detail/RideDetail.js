import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../hooks/common/useStyles.js';
import { useBlockedIds } from '../../../hooks/riders/useBlockedIds.js';
import { useMembership } from '../../../hooks/rides/useMembership.js';
import { useRideParticipation } from '../../../hooks/rides/useRideParticipation.js';
import { Divider } from '../../common/Divider.js';
import { Screen } from '../../common/Screen.js';
import { SectionHeader } from '../../common/SectionHeader.js';
import { Text } from '../../common/Text.js';
import { LiveBanner } from '../../ride-day/LiveBanner.js';
import { MapSheetLayout } from './MapSheetLayout.js';
import { MyMotorcycleRow } from './MyMotorcycleRow.js';
import { RideActionBar } from './RideActionBar.js';
import { RideHeaderActions } from './RideHeaderActions.js';
import { RideHeading } from './RideHeading.js';
import { RideItinerary } from './RideItinerary.js';
import { RideLeaders } from './RideLeaders.js';
import { RideParticipants } from './RideParticipants.js';
import { RideStatusNotice } from './RideStatusNotice.js';

export function RideDetail({ ride }) {
  const { t } = useTranslation('rides');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const membership = useMembership(ride);
  const { participation, isStored } = useRideParticipation(ride);
  const isJoined = participation !== null;
  const blockedIds = useBlockedIds();
  const isJoinBlocked = !isJoined && blockedIds.has(ride.organiserId);
  const canChangeMotorcycle = isJoined && isStored && ride.status === 'scheduled';

  function openRider({ profileId, displayName }) {
    navigation.navigate('RiderProfile', { profileId, displayName, rideId: ride.id });
  }

  return (
    <Screen isFullBleed style={styles.screen}>
      <MapSheetLayout
        points={ride.routeCoordinates}
        title={ride.title}
        headerActions={!ride.isPending && <RideHeaderActions ride={ride} />}
      >
        <RideStatusNotice ride={ride} isJoined={isJoined} isJoinBlocked={isJoinBlocked} />
        {!ride.isPending && <LiveBanner ride={ride} participation={participation} />}
        <RideHeading ride={ride} participantCount={membership.participantCount} />
        <Divider />
        <RideLeaders ride={ride} onOpenRider={openRider} />
        <Divider />
        <RideItinerary ride={ride} />
        <Divider />
        {ride.notes !== '' && (
          <View>
            <SectionHeader title={t('detail.notes')} />
            <Text selectable>{ride.notes}</Text>
          </View>
        )}
        {canChangeMotorcycle && <MyMotorcycleRow participation={participation} />}
        <RideParticipants
          ride={ride}
          participantCount={membership.participantCount}
          isJoined={isJoined}
          onOpenRider={openRider}
        />
      </MapSheetLayout>
      <RideActionBar
        ride={ride}
        participation={participation}
        membership={membership}
        isJoinBlocked={isJoinBlocked}
      />
    </Screen>
  );
}

const createStyles = (colors) => ({ screen: { backgroundColor: colors.surface } });
