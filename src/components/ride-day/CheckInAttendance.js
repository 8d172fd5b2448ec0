import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Notice } from '../common/Notice.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { ParticipantRow } from '../rides/ParticipantRow.js';

function ParticipantGroup({ title, ride, participations, trailing }) {
  const { t } = useTranslation('rideDay');
  if (participations.length === 0) return null;

  function getRoleLabel({ id }) {
    if (id === ride.organiserId) return t('code.organiser');
    return id === ride.guideId ? t('code.guide') : null;
  }

  return (
    <View>
      <SectionHeader title={title} isOverline />
      <Card style={styles.card}>
        {participations.map((participation) => (
          <ParticipantRow
            key={participation.id}
            participation={participation}
            roleLabel={getRoleLabel(participation)}
            trailing={trailing}
          />
        ))}
      </Card>
    </View>
  );
}

/** Lists who is still to arrive, then who has checked in, latest first. */
export function CheckInAttendance({ ride, participations }) {
  const { t } = useTranslation('rideDay');
  const isOffline = useIsOffline();
  const awaited = participations.filter(({ checkedInAt }) => checkedInAt === null);
  const checkedIn = participations
    .filter(({ checkedInAt }) => checkedInAt !== null)
    .sort((first, second) => second.checkedInAt - first.checkedInAt);

  return (
    <>
      {isOffline && <Notice tone="neutral" icon={CloudOff} message={t('code.offlineList')} />}
      {awaited.length === 0 && (
        <Notice tone="success" icon={CircleCheck} title={t('code.everyoneArrived')} />
      )}
      <ParticipantGroup
        title={t('code.stillToArrive', { count: awaited.length })}
        ride={ride}
        participations={awaited}
      />
      <ParticipantGroup
        title={t('code.checkedIn', { count: checkedIn.length })}
        ride={ride}
        participations={checkedIn}
        trailing={<Icon icon={CircleCheck} color="success" size={26} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
