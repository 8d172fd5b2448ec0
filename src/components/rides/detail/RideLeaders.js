import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/layout.js';
import { Avatar } from '../../common/Avatar.js';
import { Text } from '../../common/Text.js';
import { Touchable } from '../../common/Touchable.js';

/** `profileId` is null when the rider has deleted their account. */
function Leader({ roleLabel, profileId, displayName, onOpenRider }) {
  const { t } = useTranslation();
  const name = displayName ?? t('deletedRider');
  const content = (
    <>
      <Avatar name={name} size={40} />
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary">
          {roleLabel}
        </Text>
        <Text variant="bodyStrong" numberOfLines={3}>
          {name}
        </Text>
      </View>
    </>
  );

  if (profileId === null) return <View style={styles.leader}>{content}</View>;
  return (
    <Touchable
      label={`${roleLabel}: ${name}`}
      onPress={() => onOpenRider({ profileId, displayName })}
      style={styles.leader}
    >
      {content}
    </Touchable>
  );
}

export function RideLeaders({ ride, onOpenRider }) {
  const { t } = useTranslation('rides');
  return (
    <View style={styles.row}>
      <Leader
        roleLabel={t('detail.organiser')}
        profileId={ride.organiserId}
        displayName={ride.organiserName}
        onOpenRider={onOpenRider}
      />
      {ride.guideId !== null && (
        <Leader
          roleLabel={t('detail.guide')}
          profileId={ride.guideId}
          displayName={ride.guideName}
          onOpenRider={onOpenRider}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  leader: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flex: 1 },
});
