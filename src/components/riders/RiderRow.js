import { roundRiderDistance } from '@rafaga/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { Avatar } from '../common/Avatar.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { MotorcycleThumbnail } from '../rides/MotorcycleThumbnail.js';

function describeRelation(t, { sharedRideCount = 0, distanceKm = null, homeLocality }) {
  if (sharedRideCount > 0) return t('row.sharedRides', { count: sharedRideCount });
  if (distanceKm === null) return homeLocality;
  const { precision, km } = roundRiderDistance(distanceKm);
  return t(`row.${precision}`, { km });
}

/** Says why a rider matches `searchedType` when their main motorcycle is of another type. */
function describeMotorcycle(t, primaryMotorcycle, searchedType) {
  if (!searchedType || primaryMotorcycle?.type === searchedType) return primaryMotorcycle?.model;
  return t('row.otherType', { type: t(`motorcycleTypes.${searchedType}`) });
}

/** `rider` is a profile, with `sharedRideCount` and `distanceKm` where the list knows them. */
export const RiderRow = memo(function RiderRow({ rider, searchedType, onPress }) {
  const { t } = useTranslation('riders');
  const { displayName, level = 1, primaryMotorcycle } = rider;
  const details = [
    describeRelation(t, rider),
    describeMotorcycle(t, primaryMotorcycle, searchedType),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      label={[displayName, t('level', { level }), details].join(', ')}
      pressedScale={0.99}
      onPress={() => onPress(rider)}
      style={styles.row}
    >
      <Avatar name={displayName} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {displayName}
          </Text>
          <LevelBadge level={level} />
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
      </View>
      {primaryMotorcycle && <MotorcycleThumbnail motorcycle={primaryMotorcycle} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, marginRight: -6 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
