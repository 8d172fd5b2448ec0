import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { RowsSkeleton } from '../../components/common/RowsSkeleton.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { TabHeader } from '../../components/common/TabHeader.js';
import { TextButton } from '../../components/common/TextButton.js';
import { GarageStep } from '../../components/onboarding/GarageStep.js';
import { ProfileStep } from '../../components/onboarding/ProfileStep.js';
import { useMyProfile, useMyProfileQuery } from '../../hooks/common/useMyProfile.js';
import { useSignOut } from '../../hooks/common/useSignOut.js';

/** The form appears only once the server has said that no profile exists, never because of an empty cache. */
export function OnboardingScreen() {
  const { t } = useTranslation('profile');
  const profile = useMyProfile();
  const profileQuery = useMyProfileQuery();
  const signOut = useSignOut();

  if (profile) return <GarageStep />;
  if (profileQuery.data === null) return <ProfileStep />;
  return (
    <ScrollScreen
      header={
        <TabHeader title="Ráfaga">
          <TextButton label={t('onboarding.signOut')} color="textSecondary" onPress={signOut} />
        </TabHeader>
      }
    >
      <QueryFallback query={profileQuery} skeleton={<RowsSkeleton />} />
    </ScrollScreen>
  );
}
