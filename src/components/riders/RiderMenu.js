import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockRider } from '../../hooks/riders/useBlockActions.js';
import { IconButton } from '../common/IconButton.js';
import { MenuSheet } from '../common/MenuSheet.js';

/** Report and Block. A block stores the rider's name, so it is offered only with `displayName`. */
export function RiderMenu({ profileId, displayName, isBlocked }) {
  const { t } = useTranslation('riders');
  const navigation = useNavigation();
  const blockRider = useBlockRider();
  const [isOpen, setIsOpen] = useState(false);

  const reportItem = {
    label: t('report.title.rider'),
    icon: Flag,
    onPress: () => navigation.navigate('Report', { profileId }),
  };
  const blockItem = {
    label: t('block.action'),
    icon: Ban,
    isDestructive: true,
    onPress: () => blockRider({ id: profileId, displayName }),
  };

  return (
    <>
      <IconButton icon={Ellipsis} label={t('profile.menu')} onPress={() => setIsOpen(true)} />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={displayName ?? t('profile.menu')}
        items={displayName && !isBlocked ? [reportItem, blockItem] : [reportItem]}
      />
    </>
  );
}
