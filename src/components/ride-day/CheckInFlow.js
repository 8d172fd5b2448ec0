import { findCheckInStatusRefusal, getCheckInPoints } from '@rafaga/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { getRefusalMessage } from '../../hooks/ride-day/getRefusalMessage.js';
import { useCheckInState } from '../../hooks/ride-day/useCheckInState.js';
import { useRideParticipation } from '../../hooks/rides/useRideParticipation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Notice } from '../common/Notice.js';
import { StatRow } from '../common/StatRow.js';
import { CheckInCapture } from './CheckInCapture.js';
import { CheckInStep } from './CheckInStep.js';

/** Renders the step of the Check-in screen that matches the state of my check-in. */
export function CheckInFlow({ ride }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { formatNumber, formatTime } = useFormat();
  const { participation, isStored } = useRideParticipation(ride);
  const { status, isDelayed, refusalMessage, canRetry, retry } = useCheckInState(
    ride,
    participation,
  );
  const doneButton = <Button label={t('actions.done')} onPress={() => navigation.goBack()} />;

  if (status === 'open') return <CheckInCapture ride={ride} />;

  if (status === 'checkedIn') {
    const stats = [
      { value: `+${formatNumber(getCheckInPoints(ride.km))}`, label: t('levelCard.points') },
      { value: `+${formatNumber(ride.km)}`, label: t('levelCard.km') },
    ];
    const message = t('checkIn.done.message', {
      time: formatTime(participation.checkedInAt, ride.timeZone),
    });
    return (
      <CheckInStep
        icon={Check}
        tone="success"
        title={t('checkIn.done.title')}
        message={message}
        actions={doneButton}
      >
        <Card>
          <StatRow stats={stats} />
        </Card>
      </CheckInStep>
    );
  }

  if (isDelayed) {
    return (
      <CheckInStep
        icon={CloudUpload}
        tone="warning"
        title={t('checkIn.saved.title')}
        message={t('checkIn.saved.message')}
        actions={doneButton}
      >
        {!isStored && <Notice tone="warning" message={t('checkIn.saved.joinPending')} />}
      </CheckInStep>
    );
  }

  if (status === 'pending') {
    return (
      <CheckInStep
        icon={CloudUpload}
        isBusy
        title={t('checkIn.sending.title')}
        message={t('checkIn.sending.message')}
      />
    );
  }

  if (status === 'refused') {
    const actions = canRetry ? (
      <Button label={t('actions.retryCheckIn')} onPress={retry} />
    ) : (
      doneButton
    );
    return (
      <CheckInStep
        icon={X}
        tone="error"
        title={t('banner.refused')}
        message={refusalMessage}
        actions={actions}
      />
    );
  }

  const closedReason = participation ? findCheckInStatusRefusal(ride) : { reason: 'not-joined' };
  return (
    <CheckInStep
      icon={Clock}
      tone="neutral"
      title={t('checkIn.unavailable')}
      message={getRefusalMessage(closedReason)}
      actions={doneButton}
    />
  );
}
