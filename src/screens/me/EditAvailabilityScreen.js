import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { AvailabilityForm } from '../../components/me/AvailabilityForm.js';
import { FormFallback } from '../../components/me/FormFallback.js';
import { useProfileId } from '../../hooks/common/useProfileId.js';
import { useAvailability } from '../../hooks/me/useAvailability.js';

export function EditAvailabilityScreen() {
  const { t } = useTranslation('me');
  const availability = useAvailability(useProfileId());
  const header = <ScreenHeader isModal title={t('availability.title')} />;

  if (!availability.data) return <FormFallback header={header} query={availability} />;
  return <AvailabilityForm header={header} savedSlots={availability.data} />;
}
