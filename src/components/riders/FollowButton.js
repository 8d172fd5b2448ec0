import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useFollow } from '../../hooks/riders/useFollow.js';
import { useDoubleTapGuard } from '../../hooks/rides/useDoubleTapGuard.js';
import { Button } from '../common/Button.js';

export function FollowButton({ profileId }) {
  const { t } = useTranslation('riders');
  const { isFollowing, toggleFollow } = useFollow(profileId);
  const handlePress = useDoubleTapGuard(toggleFollow);
  return (
    <Button
      label={t(isFollowing ? 'profile.following' : 'profile.follow')}
      icon={isFollowing ? Check : UserPlus}
      variant={isFollowing ? 'success' : 'primary'}
      onPress={handlePress}
    />
  );
}
