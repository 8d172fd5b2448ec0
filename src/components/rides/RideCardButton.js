import { getFreePlaceCount } from '@rafaga/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { useDoubleTapGuard } from '../../hooks/rides/useDoubleTapGuard.js';
import { useMembershipActions } from '../../hooks/rides/useMembershipActions.js';
import { Button } from '../common/Button.js';

const BUTTON_STATES = {
  open: { labelKey: 'join.action', variant: 'primary' },
  full: { labelKey: 'join.full', variant: 'neutral' },
  joined: { labelKey: 'join.joined', variant: 'success', icon: Check },
  organising: { labelKey: 'join.organising', variant: 'tonal' },
  pending: { labelKey: 'status.pending', variant: 'warning', icon: Clock },
  started: { labelKey: 'status.started', variant: 'success', icon: Radio },
  finished: { labelKey: 'status.finished', variant: 'neutral' },
  cancelled: { labelKey: 'status.cancelled', variant: 'danger' },
};

function getButtonState(ride, { isJoined, isDelayed, participantCount }, profileId) {
  if (ride.status !== 'scheduled') return ride.status;
  if (ride.isPending || (isJoined && isDelayed)) return 'pending';
  if (ride.organiserId === profileId) return 'organising';
  if (isJoined) return 'joined';
  return getFreePlaceCount({ ...ride, participantCount }) === 0 ? 'full' : 'open';
}

/** Joins with one tap. In any other state than open or full it shows that state and opens the ride. */
export function RideCardButton({ ride, membership, onOpen }) {
  const { t } = useTranslation('rides');
  const { join } = useMembershipActions(ride, membership.participantCount);
  const state = getButtonState(ride, membership, useProfileId());
  const { labelKey, variant, icon } = BUTTON_STATES[state];
  const handlePress = useDoubleTapGuard(state === 'open' || state === 'full' ? join : onOpen);

  return (
    <Button
      isCompact
      label={t(labelKey)}
      aria-label={`${t(labelKey)}: ${ride.title}`}
      variant={variant}
      icon={icon}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
