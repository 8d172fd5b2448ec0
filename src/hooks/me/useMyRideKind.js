import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

const KINDS = {
  joined: {
    icon: CalendarClock,
    openEmptyAction: (navigation) =>
      navigation.navigate('MainTabs', { screen: 'Rides' }, { pop: true }),
  },
  organised: { icon: Flag, openEmptyAction: (navigation) => navigation.navigate('RideForm', {}) },
};

/** Returns the title and the empty state of the `joined` or the `organised` list. */
export function useMyRideKind(kind) {
  const { t } = useTranslation('me', { keyPrefix: `rides.${kind}` });
  const navigation = useNavigation();
  const { icon, openEmptyAction } = KINDS[kind];
  return {
    title: t('title'),
    icon,
    emptyTitle: t('emptyTitle'),
    emptyMessage: t('emptyMessage'),
    emptyAction: { label: t('emptyAction'), onPress: () => openEmptyAction(navigation) },
  };
}
