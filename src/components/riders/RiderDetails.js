import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../common/Card.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Text } from '../common/Text.js';
import { GarageCarousel } from '../garage/GarageCarousel.js';
import { AvailabilityGrid } from '../me/AvailabilityGrid.js';
import { ProfileHeader } from '../me/ProfileHeader.js';
import { RiderLevelCard } from './RiderLevelCard.js';

function EmptySection({ title, message }) {
  return (
    <View>
      <SectionHeader title={title} />
      <Card>
        <Text color="textSecondary">{message}</Text>
      </Card>
    </View>
  );
}

function RiderGarageSection({ profile, motorcycles, rideId }) {
  const { t } = useTranslation('riders');
  const navigation = useNavigation();
  if (motorcycles.length === 0) {
    return <EmptySection title={t('profile.garage')} message={t('profile.emptyGarage')} />;
  }

  const openGarage = () => navigation.navigate('Garage', { profileId: profile.id, rideId });
  return (
    <View>
      <SectionHeader
        title={`${t('profile.garage')} · ${motorcycles.length}`}
        action={motorcycles.length > 1 && { label: t('actions.seeAll'), onPress: openGarage }}
      />
      <GarageCarousel
        motorcycles={motorcycles}
        primaryMotorcycleId={profile.primaryMotorcycleId}
        onPress={openGarage}
      />
    </View>
  );
}

function RiderAvailabilitySection({ availabilityKeys }) {
  const { t } = useTranslation('riders');
  if (availabilityKeys.length === 0) {
    return <EmptySection title={t('profile.availability')} message={t('profile.noAvailability')} />;
  }
  return (
    <View>
      <SectionHeader title={t('profile.availability')} />
      <AvailabilityGrid slots={availabilityKeys} />
    </View>
  );
}

export function RiderDetails({ rider: { profile, motorcycles, availabilityKeys }, rideId }) {
  return (
    <>
      <ProfileHeader profile={profile} />
      <RiderLevelCard profile={profile} />
      <RiderGarageSection profile={profile} motorcycles={motorcycles} rideId={rideId} />
      <RiderAvailabilitySection availabilityKeys={availabilityKeys} />
    </>
  );
}
