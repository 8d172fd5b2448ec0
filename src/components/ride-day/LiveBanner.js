import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useCheckInState } from '../../hooks/ride-day/useCheckInState.js';
import { Banner } from './Banner.js';

/**
 * Tells a joined rider that the ride has started and whether their check-in counted.
 * With `onPress`, for use outside the ride's own screen, it names the ride and offers Check in.
 */
export function LiveBanner({ ride, participation, onPress }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { status, refusalMessage, canRetry, retry } = useCheckInState(ride, participation);

  function getContent() {
    if (status === 'pending') {
      return {
        icon: CloudUpload,
        tone: 'warning',
        title: t('banner.pending'),
        message: t('banner.pendingHint'),
      };
    }
    if (status === 'refused') {
      return {
        icon: CircleAlert,
        tone: 'error',
        title: t('banner.refused'),
        message: refusalMessage,
      };
    }
    if (ride.status !== 'started' || !participation) return null;
    const startTime = formatTime(ride.startedAt, ride.timeZone);
    const checkInText = t(status === 'checkedIn' ? 'banner.checkedIn' : 'banner.notCheckedIn');
    return {
      icon: Radio,
      tone: 'live',
      title: t('banner.started'),
      message: `${startTime} · ${checkInText}`,
    };
  }

  function getAction() {
    if (canRetry) return { label: t('actions.retryCheckIn'), onPress: retry };
    if (status !== 'open') return null;
    return {
      label: t('actions.checkIn'),
      onPress: () => navigation.navigate('CheckIn', { rideId: ride.id }),
    };
  }

  const content = getContent();
  if (content === null) return null;
  if (!onPress) return <Banner {...content} />;
  return <Banner {...content} subject={ride.title} action={getAction()} onPress={onPress} />;
}
