import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useCurrentPosition } from '../../hooks/common/useCurrentPosition.js';
import { useServices } from '../../hooks/common/useServices.js';
import { getErrorMessage } from '../../i18n/index.js';
import { showToast } from '../../store/toastStore.js';
import { IconButton } from '../common/IconButton.js';

export function MyPositionButton({ onPosition, style }) {
  const { t } = useTranslation('organiser');
  const { system } = useServices();
  const { permission, requestPosition } = useCurrentPosition();

  function showFailure(error) {
    if (error.reason === 'location-denied') {
      const action = { label: t('actions.openSettings'), onPress: () => system.openSettings() };
      showToast({ message: t('picker.locationDenied'), tone: 'info', action });
    } else {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  const { mutate, isPending } = useMutation({ mutationFn: requestPosition });

  return (
    <IconButton
      icon={permission === 'denied' ? LocateOff : LocateFixed}
      label={t('picker.myPosition')}
      color="primary"
      disabled={isPending}
      aria-busy={isPending}
      onPress={() => mutate(undefined, { onSuccess: onPosition, onError: showFailure })}
      style={style}
    />
  );
}
