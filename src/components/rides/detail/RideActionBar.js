import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfileId } from '../../../hooks/common/useProfileId.js';
import { useHasRideDayActions } from '../../../hooks/ride-day/useHasRideDayActions.js';
import { ActionBar } from '../../common/ActionBar.js';
import { RideDayActions } from '../../ride-day/RideDayActions.js';
import { MembershipControl } from './MembershipControl.js';

/** The actions that my role and the status allow. With none, it only clears the home indicator. */
export function RideActionBar({ ride, participation, membership, isJoinBlocked }) {
  const insets = useSafeAreaInsets();
  const profileId = useProfileId();
  const hasRideDayActions = useHasRideDayActions(ride, participation) && !ride.isPending;
  const canJoinOrLeave =
    ride.status === 'scheduled' && ride.organiserId !== profileId && !isJoinBlocked;
  if (!hasRideDayActions && !canJoinOrLeave) return <View style={{ height: insets.bottom }} />;

  return (
    <ActionBar>
      {hasRideDayActions && <RideDayActions ride={ride} participation={participation} />}
      {canJoinOrLeave && <MembershipControl ride={ride} membership={membership} />}
    </ActionBar>
  );
}
