import { getFreePlaceCount } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useMyProfile } from '../../../hooks/common/useMyProfile.js';
import { useDoubleTapGuard } from '../../../hooks/rides/useDoubleTapGuard.js';
import { useMembershipActions } from '../../../hooks/rides/useMembershipActions.js';
import { Button } from '../../common/Button.js';
import { Text } from '../../common/Text.js';

function getSummary({ isJoined, isDelayed }, freePlaceCount) {
  if (isDelayed) return { key: isJoined ? 'pendingJoin' : 'pendingLeave', color: 'warning' };
  if (isJoined) return { key: 'joined', color: 'success' };
  return { key: freePlaceCount === 0 ? 'noPlaces' : 'placesLeft', color: 'text' };
}

function getButton(isJoined, freePlaceCount) {
  if (isJoined) return { labelKey: 'leave.action', variant: 'tonal' };
  if (freePlaceCount === 0) return { labelKey: 'join.full', variant: 'neutral' };
  return { labelKey: 'join.action', variant: 'primary' };
}

/** The single Join / Leave button of a scheduled ride, beside what a tap on it means. */
export function MembershipControl({ ride, membership }) {
  const { t } = useTranslation('rides');
  const { primaryMotorcycle } = useMyProfile();
  const { isJoined, isDelayed, participantCount, storedParticipation } = membership;
  const { join, leave } = useMembershipActions(ride, participantCount);
  const toggleMembership = useDoubleTapGuard(isJoined ? leave : join);
  const freePlaceCount = getFreePlaceCount({ ...ride, participantCount });
  const summary = getSummary(membership, freePlaceCount);
  const { labelKey, variant } = getButton(isJoined, freePlaceCount);
  const motorcycle = storedParticipation ? storedParticipation.motorcycle : primaryMotorcycle;
  const showsMotorcycle = motorcycle && !isDelayed && (isJoined || freePlaceCount > 0);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={summary.color}>
          {t(`actionBar.${summary.key}`, { count: freePlaceCount })}
        </Text>
        {showsMotorcycle && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {t('actionBar.withMotorcycle', { model: motorcycle.model })}
          </Text>
        )}
      </View>
      <Button
        label={t(labelKey)}
        variant={variant}
        onPress={toggleMembership}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, paddingLeft: SPACING.xs },
  button: { minWidth: '52%' },
});
