import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useParticipants } from '../../hooks/rides/useParticipants.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { RowsSkeleton } from '../common/RowsSkeleton.js';
import { Banner } from './Banner.js';
import { CheckInAttendance } from './CheckInAttendance.js';
import { CheckInCodeCard } from './CheckInCodeCard.js';

function StatusBanner({ ride, participations }) {
  const { t } = useTranslation('rideDay');
  const { formatTime } = useFormat();
  if (ride.status === 'scheduled') {
    return (
      <Banner
        icon={Clock}
        tone="warning"
        title={t('code.notStarted.title')}
        message={t('code.notStarted.message')}
      />
    );
  }

  const checkedInText =
    participations &&
    t('banner.checkedInCount', {
      checkedInCount: participations.filter(({ checkedInAt }) => checkedInAt !== null).length,
      participantCount: participations.length,
    });
  const message = [formatTime(ride.startedAt, ride.timeZone), checkedInText]
    .filter(Boolean)
    .join(' · ');
  return <Banner icon={Radio} tone="live" title={t('banner.started')} message={message} />;
}

/** What the organiser or guide of a scheduled or started ride sees on Show QR. */
export function CheckInCodeContent({ ride }) {
  const participantsQuery = useParticipants(ride);
  return (
    <>
      <StatusBanner ride={ride} participations={participantsQuery.data} />
      <CheckInCodeCard ride={ride} />
      <QueryBoundary query={participantsQuery} skeleton={<RowsSkeleton rowCount={3} />} isCompact>
        {(participations) => <CheckInAttendance ride={ride} participations={participations} />}
      </QueryBoundary>
    </>
  );
}
