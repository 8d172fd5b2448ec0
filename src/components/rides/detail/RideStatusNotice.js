import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common/Notice.js';

/** Explains why a ride is not open. A participant of a started ride gets the live banner instead. */
export function RideStatusNotice({ ride, isJoined, isJoinBlocked }) {
  const { t } = useTranslation('rides');

  if (ride.isPending) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('detail.pending.title')}
        message={t('detail.pending.message')}
      />
    );
  }
  if (ride.status === 'cancelled') {
    return (
      <Notice
        tone="error"
        icon={Ban}
        title={t('detail.cancelled.title')}
        message={t(`detail.cancelled.${ride.cancelReason}`)}
      />
    );
  }
  if (ride.status === 'finished') {
    return <Notice tone="neutral" icon={Flag} message={t('detail.finished')} />;
  }
  if (ride.status === 'started' && !isJoined) {
    return <Notice tone="success" icon={Radio} message={t('detail.started')} />;
  }
  if (isJoinBlocked) return <Notice tone="neutral" icon={Ban} message={t('errors.join-blocked')} />;
  return null;
}
