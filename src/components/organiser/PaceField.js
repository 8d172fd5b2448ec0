import { RIDING_STYLES } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { Chip } from '../common/Chip.js';
import { Field } from '../common/Field.js';
import { ChipGroup } from './ChipGroup.js';

/** Tapping the selected pace clears it. */
export function PaceField() {
  const { t } = useTranslation('organiser');
  const { value, onChange } = useRideField('pace');
  return (
    <Field label={t('form.pace')}>
      <ChipGroup label={t('form.pace')}>
        {RIDING_STYLES.map((pace) => (
          <Chip
            key={pace}
            label={t(`ridingStyles.${pace}`)}
            isSelected={pace === value}
            onPress={() => onChange(pace === value ? null : pace)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
