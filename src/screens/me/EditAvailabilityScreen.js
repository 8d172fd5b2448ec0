import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { AvailabilityForm } from '../../components/me/AvailabilityForm.js';
import { FormFallback } from '../../components/me/FormFallback.js';
import { useMyAvailability } from '../../hooks/me/useMyAvailability.js';

export function EditAvailabilityScreen() {
  const { t } = useTranslation('me');
  const availability = useMyAvailability();
  const header = <ScreenHeader isModal title={t('availability.title')} />;

  if (!availability.data) return <FormFallback header={header} query={availability} />;
  return <AvailabilityForm header={header} savedSlots={availability.data} />;
}
