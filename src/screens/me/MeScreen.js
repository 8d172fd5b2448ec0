import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Screen } from '../../components/common/Screen.js';
import { AvailabilitySection } from '../../components/me/AvailabilitySection.js';
import { GarageSection } from '../../components/me/GarageSection.js';
import { MyRidesSection } from '../../components/me/MyRidesSection.js';
import { ProfileHeader } from '../../components/me/ProfileHeader.js';
import { ProfileSection } from '../../components/me/ProfileSection.js';
import { HistorySection } from '../../components/ride-day/HistorySection.js';
import { LevelCard } from '../../components/ride-day/LevelCard.js';
import { FollowLinks } from '../../components/riders/FollowLinks.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useMyProfile } from '../../hooks/common/useMyProfile.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { useJoinedRides } from '../../hooks/me/useJoinedRides.js';
import { useOrganisedRides } from '../../hooks/me/useOrganisedRides.js';

export function MeScreen({ navigation }) {
  const { t } = useTranslation('me');
  const profile = useMyProfile();
  const joinedRides = useJoinedRides();
  const organisedRides = useOrganisedRides({ isPreview: true });
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() => queryClient.refetchQueries({ type: 'active' }));
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          <ProfileHeader profile={profile}>
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </ProfileHeader>
          <LevelCard profile={profile} />
        </View>
        <GarageSection />
        <AvailabilitySection />
        <MyRidesSection kind="joined" query={joinedRides} />
        <MyRidesSection kind="organised" query={organisedRides} />
        <HistorySection />
        <ProfileSection profile={profile} />
        <View style={styles.follows}>
          <FollowLinks />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  follows: { marginTop: SPACING.xs },
  summary: { gap: 14 },
});
