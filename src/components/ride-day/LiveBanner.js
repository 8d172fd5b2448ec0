import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { getRefusalMessage } from '../../hooks/ride-day/getRefusalMessage.js';
import { useCheckInState } from '../../hooks/ride-day/useCheckInState.js';
import { Banner } from './Banner.js';

/**
 * Tells a joined rider that the ride has started and whether their check-in counted.
 * With `onPress`, for use outside the ride's own screen, it names the ride and offers Check in.
 */
export function LiveBanner({ ride, participation, onPress, style }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { status, refusal, canRetry, retry } = useCheckInState(ride, participation);

  function getContent() {
    if (status === 'pending') {
      return {
        icon: CloudUpload,
        tone: 'warning',
        title: t('banner.pending'),
        detail: t('banner.pendingHint'),
      };
    }
    if (status === 'refused') {
      return {
        icon: CircleAlert,
        tone: 'error',
        title: t('banner.refused'),
        detail: getRefusalMessage(refusal),
      };
    }
    if (ride.status !== 'started' || !participation) return null;
    const detail = t(status === 'checkedIn' ? 'banner.checkedIn' : 'banner.notCheckedIn');
    const prefix = formatTime(ride.startedAt, ride.timeZone);
    return { icon: Radio, tone: 'live', title: t('banner.started'), prefix, detail };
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

  const { prefix, detail, ...bannerProps } = content;
  const message = [onPress ? ride.title : prefix, detail].filter(Boolean).join(' · ');
  return (
    <Banner
      {...bannerProps}
      message={message}
      action={onPress && getAction()}
      onPress={onPress}
      style={style}
    />
  );
}
