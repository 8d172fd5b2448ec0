import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore.js';
import { useOnlineMutation } from '../common/useOnlineMutation.js';
import { useProfileId } from '../common/useProfileId.js';
import { useServices } from '../common/useServices.js';
import { getMotorcycleName } from './useMotorcycleText.js';

/** Returns the mutation that makes a motorcycle my primary one. */
export function useMakePrimary() {
  const { t } = useTranslation('garage');
  const { api } = useServices();
  const profileId = useProfileId();
  return useOnlineMutation({
    mutationFn: ({ id }) => api.profile.saveProfile(profileId, { primaryMotorcycleId: id }),
    onSuccess: (_, motorcycle) =>
      showToast({ message: t('madeMain', { name: getMotorcycleName(motorcycle) }) }),
  });
}
