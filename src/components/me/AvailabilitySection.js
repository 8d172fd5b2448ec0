import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useMyAvailability } from '../../hooks/me/useMyAvailability.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Skeleton, SkeletonBlock } from '../common/Skeleton.js';
import { Text } from '../common/Text.js';
import { AvailabilityGrid } from './AvailabilityGrid.js';

export function AvailabilitySection() {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const availability = useMyAvailability();
  const editAction = {
    label: t('actions.edit'),
    'aria-label': t('availability.edit'),
    onPress: () => navigation.navigate('EditAvailability'),
    style: styles.edit,
  };
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={141} radius={RADIUS.card} />
    </Skeleton>
  );

  return (
    <View>
      <SectionHeader title={t('availability.title')} action={editAction} />
      <QueryBoundary isCompact query={availability} skeleton={skeleton}>
        {(slots) => (
          <AvailabilityGrid slots={slots}>
            {slots.length === 0 && (
              <Text variant="secondary" color="textSecondary" style={styles.hint}>
                {t('availability.emptyHint')}
              </Text>
            )}
          </AvailabilityGrid>
        )}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  edit: { justifyContent: 'flex-end' },
  hint: { marginTop: SPACING.xs },
});
