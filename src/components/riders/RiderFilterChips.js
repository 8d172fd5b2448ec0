import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip.js';
import { ChipRow } from '../common/ChipRow.js';
import { AvailabilityFilterSheet } from './AvailabilityFilterSheet.js';
import { DistanceFilterSheet } from './DistanceFilterSheet.js';
import { TypeFilterSheet } from './TypeFilterSheet.js';

function FilterChip({ name, valueText, onPress }) {
  return (
    <Chip
      role="button"
      label={valueText ?? name}
      aria-label={valueText ? `${name}: ${valueText}` : name}
      isSelected={valueText !== null}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}

function describeAvailability(t, availabilityKey) {
  const [weekday, slot] = availabilityKey.split('_');
  return t(`filters.daySlot.${slot}`, { weekday: t(`weekdays.${weekday}`) });
}

/** The filter chips of the Riders tab and their sheets. */
export function RiderFilterChips({ filters, onChange }) {
  const { t } = useTranslation('riders');
  const [openSheetName, setOpenSheetName] = useState(null);
  const { motorcycleType, radiusKm, availabilityKey } = filters;

  const getSheetProps = (filterName) => ({
    value: filters[filterName],
    isOpen: openSheetName === filterName,
    onChange: (value) => onChange({ [filterName]: value }),
    onClose: () => setOpenSheetName(null),
  });

  return (
    <>
      <ChipRow>
        <FilterChip
          name={t('filters.motorcycleType')}
          valueText={motorcycleType && t(`motorcycleTypes.${motorcycleType}`)}
          onPress={() => setOpenSheetName('motorcycleType')}
        />
        <FilterChip
          name={t('filters.distance')}
          valueText={radiusKm && `${radiusKm} km`}
          onPress={() => setOpenSheetName('radiusKm')}
        />
        <FilterChip
          name={t('filters.availability')}
          valueText={availabilityKey && describeAvailability(t, availabilityKey)}
          onPress={() => setOpenSheetName('availabilityKey')}
        />
      </ChipRow>
      <TypeFilterSheet {...getSheetProps('motorcycleType')} />
      <DistanceFilterSheet {...getSheetProps('radiusKm')} />
      <AvailabilityFilterSheet {...getSheetProps('availabilityKey')} />
    </>
  );
}
