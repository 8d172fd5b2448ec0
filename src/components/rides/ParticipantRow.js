import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Avatar } from '../common/Avatar.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { MotorcycleThumbnail } from './MotorcycleThumbnail.js';

/**
 * A participant with the motorcycle that they bring. `roleLabel` precedes the motorcycle's name.
 * `trailing` replaces its picture and may be a button.
 */
export function ParticipantRow({ participation, roleLabel, trailing, onPress }) {
  const { t } = useTranslation();
  const { displayName, level, motorcycle, profileId } = participation;
  const name = displayName ?? t('deletedRider');
  const motorcycleName = motorcycle && `${motorcycle.make} ${motorcycle.model}`;
  const subtitle = [roleLabel, motorcycleName].filter(Boolean).join(' · ');

  const content = (
    <>
      <Avatar name={name} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {profileId !== null && <LevelBadge level={level} />}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {motorcycle && !trailing && <MotorcycleThumbnail motorcycle={motorcycle} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress && profileId !== null ? (
        <Touchable
          label={[name, subtitle].filter(Boolean).join(', ')}
          pressedScale={0.99}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
