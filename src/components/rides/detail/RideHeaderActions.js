import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileId } from '../../../hooks/common/useProfileId.js';
import { useRideMenuItems } from '../../../hooks/organiser/useRideMenuItems.js';
import { useShareRide } from '../../../hooks/organiser/useShareRide.js';
import { IconButton } from '../../common/IconButton.js';
import { MenuSheet } from '../../common/MenuSheet.js';

/** Share and the menu of a stored ride. */
export function RideHeaderActions({ ride }) {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const shareRide = useShareRide();
  const roleItems = useRideMenuItems(ride);
  const isOrganiser = ride.organiserId === useProfileId();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const reportItem = {
    label: t('detail.report'),
    icon: Flag,
    isDestructive: true,
    onPress: () => navigation.navigate('Report', { rideId: ride.id }),
  };

  return (
    <>
      <IconButton icon={Share2} label={t('detail.share')} onPress={() => shareRide(ride)} />
      <IconButton icon={Ellipsis} label={t('detail.menu')} onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={ride.title}
        items={isOrganiser ? roleItems : [...roleItems, reportItem]}
      />
    </>
  );
}
