import EyeOff from 'lucide-react-native/icons/eye-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useProfileId } from '../../../hooks/common/useProfileId.js';
import { useRemoveParticipant } from '../../../hooks/organiser/useRemoveParticipant.js';
import { useBlockedIds } from '../../../hooks/riders/useBlockedIds.js';
import { useParticipants } from '../../../hooks/rides/useParticipants.js';
import { IconButton } from '../../common/IconButton.js';
import { Notice } from '../../common/Notice.js';
import { QueryBoundary } from '../../common/QueryBoundary.js';
import { RowsSkeleton } from '../../common/RowsSkeleton.js';
import { SectionHeader } from '../../common/SectionHeader.js';
import { ParticipantRow } from '../ParticipantRow.js';

function getRoleKey(ride, participantId, myProfileId) {
  if (participantId === null) return null;
  if (participantId === ride.organiserId) return 'detail.organiser';
  if (participantId === ride.guideId) return 'detail.guide';
  return participantId === myProfileId ? 'participants.you' : null;
}

/** Explains why the list has `hiddenCount` fewer rows than the ride has participants. */
function HiddenParticipantsNotice({ messageKey, hiddenCount }) {
  const { t } = useTranslation('rides');
  if (hiddenCount <= 0) return null;
  return (
    <Notice
      tone="neutral"
      icon={EyeOff}
      message={t(messageKey, { count: hiddenCount })}
      style={styles.notice}
    />
  );
}

export function RideParticipants({ ride, participantCount, isJoined, onOpenRider }) {
  const { t } = useTranslation('rides');
  const profileId = useProfileId();
  const blockedIds = useBlockedIds();
  const query = useParticipants(ride);
  const removeParticipant = useRemoveParticipant(ride);
  const [isManageChosen, setIsManageChosen] = useState(false);
  const isOrganiser = ride.organiserId === profileId;
  const canManage = isOrganiser && ride.status === 'scheduled' && participantCount > 1;
  const isManaging = canManage && isManageChosen;
  const manageAction = {
    label: t(isManaging ? 'actions.done' : 'participants.manage'),
    onPress: () => setIsManageChosen(!isManaging),
  };

  // The organiser still sees a blocked rider, in order to remove them.
  const isBlocked = (participation) => !isOrganiser && blockedIds.has(participation.profileId);

  function renderRow(participation) {
    if (isBlocked(participation)) return null;
    const roleKey = getRoleKey(ride, participation.profileId, profileId);
    const removeButton = isManaging && participation.profileId !== profileId && (
      <IconButton
        isPlain
        icon={UserMinus}
        color="error"
        label={t('participants.remove', { name: participation.displayName })}
        onPress={() => removeParticipant(participation)}
      />
    );
    return (
      <ParticipantRow
        key={participation.id}
        participation={participation}
        roleLabel={roleKey && t(roleKey)}
        trailing={removeButton}
        onPress={() => onOpenRider(participation)}
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('participants.title', { count: participantCount })}
        action={canManage ? manageAction : null}
      />
      <QueryBoundary
        isCompact
        query={query}
        skeleton={<RowsSkeleton rowCount={Math.min(participantCount, 3)} />}
      >
        {(participations) => (
          <>
            {participations.map(renderRow)}
            <HiddenParticipantsNotice
              messageKey="participants.blocked"
              hiddenCount={participations.filter(isBlocked).length}
            />
            {!isJoined && (
              <HiddenParticipantsNotice
                messageKey={
                  ride.status === 'scheduled' ? 'participants.hidden' : 'participants.private'
                }
                hiddenCount={participantCount - participations.length}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.sm } });
