import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { TypePicker } from '../garage/TypePicker.js';

export function TypeFilterSheet({ value, isOpen, onChange, onClose }) {
  const { t } = useTranslation('riders');

  function selectType(motorcycleType) {
    onChange(motorcycleType);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.motorcycleTypeTitle')}>
      <TypePicker value={value} color="blue" onChange={selectType} />
      <Button variant="tonal" label={t('filters.anyType')} onPress={() => selectType(null)} />
    </Sheet>
  );
}
