import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useMyGarage } from '../../hooks/garage/useMyGarage.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';
import { Touchable } from '../common/Touchable.js';
import { EmptyGarage } from '../garage/EmptyGarage.js';
import { GarageCarousel } from '../garage/GarageCarousel.js';
import { GarageCarouselSkeleton } from '../garage/GarageCarouselSkeleton.js';

export function GarageSection() {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const garage = useMyGarage();
  const count = garage.data?.length;
  const title = count ? t('myGarageWithCount', { count }) : t('myGarage');
  const openNewForm = () => navigation.navigate('MotorcycleForm');

  function renderGarage(motorcycles) {
    if (motorcycles.length === 0) {
      return (
        <Card style={styles.emptyCard}>
          <EmptyGarage onAdd={openNewForm} style={styles.empty} />
        </Card>
      );
    }
    return (
      <GarageCarousel
        motorcycles={motorcycles}
        primaryMotorcycleId={motorcycles[0].id}
        onPress={({ id }) => navigation.navigate('MotorcycleForm', { motorcycleId: id })}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Touchable label={title} onPress={() => navigation.navigate('Garage')} style={styles.title}>
          <Text variant="section">{title}</Text>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
        {count > 0 && (
          <TextButton
            label={t('actions.add')}
            aria-label={t('add')}
            icon={Plus}
            onPress={openNewForm}
          />
        )}
      </View>
      <QueryBoundary isCompact query={garage} skeleton={<GarageCarouselSkeleton />}>
        {renderGarage}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  emptyCard: { padding: 0 },
  empty: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
