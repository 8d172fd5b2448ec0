import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { MotorcycleForm } from '../../components/garage/MotorcycleForm.js';
import { FormFallback } from '../../components/me/FormFallback.js';
import { useMyGarage } from '../../hooks/garage/useMyGarage.js';

export function MotorcycleFormScreen({ route }) {
  const { t } = useTranslation('garage');
  const garage = useMyGarage();
  const motorcycleId = route.params?.motorcycleId;

  if (motorcycleId && !garage.data) {
    return (
      <FormFallback header={<ScreenHeader isModal title={t('form.editTitle')} />} query={garage} />
    );
  }
  return <MotorcycleForm motorcycles={garage.data ?? []} motorcycleId={motorcycleId} />;
}
