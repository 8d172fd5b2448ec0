import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { FollowButton } from '../../components/riders/FollowButton.js';
import { RiderDetails } from '../../components/riders/RiderDetails.js';
import { RiderMenu } from '../../components/riders/RiderMenu.js';
import { RiderProfileSkeleton } from '../../components/riders/RiderProfileSkeleton.js';
import { UnblockButton } from '../../components/riders/UnblockButton.js';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh.js';
import { useBlockedIds } from '../../hooks/riders/useBlockedIds.js';
import { useOutgoingBlocks } from '../../hooks/riders/useBlocks.js';
import { useRiderProfile } from '../../hooks/riders/useRiderProfile.js';

function ProfileContent({ query, rideId, outgoingBlock, isBlockedPair }) {
  const { t } = useTranslation('riders');
  if (outgoingBlock) {
    return (
      <EmptyState
        icon={Ban}
        title={t('profile.blockedTitle', { displayName: outgoingBlock.blockedName })}
        message={t('profile.blockedMessage')}
      >
        <UnblockButton block={outgoingBlock} />
      </EmptyState>
    );
  }
  if (isBlockedPair) {
    return (
      <EmptyState
        icon={Ban}
        title={t('profile.unavailableTitle')}
        message={t('profile.blockedMessage')}
      />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t('profile.privateTitle')}
        message={t('profile.privateMessage')}
      />
    );
  }
  if (query.data === undefined)
    return <QueryFallback query={query} skeleton={<RiderProfileSkeleton />} />;
  return <RiderDetails rider={query.data} rideId={rideId} />;
}

/** `rideId` names a shared ride. `displayName` lets a rider with a private profile be blocked. */
export function RiderProfileScreen({ route }) {
  const { profileId, rideId, displayName } = route.params;
  const isMe = useProfileId() === profileId;
  const isBlockedPair = useBlockedIds().has(profileId);
  const outgoingBlock = useOutgoingBlocks().data?.find(({ blockedId }) => blockedId === profileId);
  const query = useRiderProfile({ profileId, rideId, isBlockedPair });
  const refreshProps = usePullToRefresh(query.refetch);
  const profile = query.data?.profile;

  return (
    <ScrollScreen
      header={
        <ScreenHeader>
          {!isMe && (
            <RiderMenu
              profileId={profileId}
              displayName={profile?.displayName ?? displayName}
              isBlocked={outgoingBlock !== undefined}
            />
          )}
        </ScreenHeader>
      }
      actions={profile && !isMe && !isBlockedPair && <FollowButton profileId={profileId} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <ProfileContent
        query={query}
        rideId={rideId}
        outgoingBlock={outgoingBlock}
        isBlockedPair={isBlockedPair}
      />
    </ScrollScreen>
  );
}
