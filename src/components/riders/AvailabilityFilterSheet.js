import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { AvailabilityPicker } from '../me/AvailabilityPicker.js';

export function AvailabilityFilterSheet({ value, isOpen, onChange, onClose }) {
  const { t } = useTranslation('riders');

  function selectSlot(availabilityKey) {
    onChange(availabilityKey === value ? null : availabilityKey);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('filters.availabilityTitle')}>
      <AvailabilityPicker slots={value ? [value] : []} onToggle={selectSlot} />
      <Button variant="tonal" label={t('filters.anyTime')} onPress={() => selectSlot(null)} />
    </Sheet>
  );
}
