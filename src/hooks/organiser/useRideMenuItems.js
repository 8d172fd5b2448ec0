import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { useProfileId } from '../common/useProfileId.js';
import { useRideMutation } from './useRideMutation.js';

/** Returns the `MenuSheet` items that my role in `ride` allows: none for an ordinary rider. */
export function useRideMenuItems(ride) {
  const { t } = useTranslation('organiser');
  const navigation = useNavigation();
  const profileId = useProfileId();
  const cancellation = useRideMutation('cancelRide', { successMessage: t('toasts.cancelled') });
  const resignation = useRideMutation('resignGuideRole', { successMessage: t('toasts.resigned') });

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('cancelDialog.title'),
      message: t('cancelDialog.message', { count: ride.participantCount - 1 }),
      confirmLabel: t('menu.cancel'),
      cancelLabel: t('cancelDialog.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ rideId: ride.id });
  }

  async function confirmResignation() {
    const isConfirmed = await requestConfirmation({
      title: t('resignDialog.title'),
      message: t('resignDialog.message'),
      confirmLabel: t('resignDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) resignation.mutate({ rideId: ride.id });
  }

  const editItem = {
    label: t('menu.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('RideForm', { rideId: ride.id }),
  };
  const repeatItem = {
    label: t('menu.repeat'),
    icon: Repeat,
    onPress: () => navigation.navigate('RideForm', { repeatRideId: ride.id }),
  };
  const cancelItem = {
    label: t('menu.cancel'),
    icon: CalendarX,
    isDestructive: true,
    onPress: confirmCancellation,
  };
  const resignItem = { label: t('menu.resign'), icon: UserMinus, onPress: confirmResignation };

  if (ride.isPending) return [];
  const isScheduled = ride.status === 'scheduled';
  if (ride.organiserId === profileId)
    return isScheduled ? [editItem, repeatItem, cancelItem] : [repeatItem];
  return ride.guideId === profileId && isScheduled ? [resignItem] : [];
}
