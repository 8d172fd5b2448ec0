import { formatTypedDuration, parseTypedDuration, parseTypedKm } from '@rafaga/domain';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { formatKmText, getKmChanges, isKmEstimated } from '../../utils/rideFormValues.js';
import { Field } from '../common/Field.js';
import { FieldRow } from './FieldRow.js';
import { RideTextField } from './RideTextField.js';

/** Rewrites typed text as it was understood, such as `85,5` as `86 km`, and validates it. */
function normalizeField(field, parseText, formatValue) {
  if (field.value === '') return;
  const { value, error } = parseText(field.value);
  if (!error) field.onChange(formatValue(value));
  field.validate();
}

export function EstimateFields() {
  const { t } = useTranslation('organiser');
  const km = useRideField('km');
  const minutes = useRideField('minutes');
  const [start, stops] = useWatch({ name: ['start', 'stops'] });
  const isEstimate = stops.length > 0 && isKmEstimated({ km: km.value, start, stops });

  return (
    <Field hint={isEstimate ? t('form.kmHint') : null}>
      <FieldRow>
        <RideTextField
          name="km"
          label={t(isEstimate ? 'form.kmEstimate' : 'form.km')}
          icon={Route}
          placeholder={t('form.kmPlaceholder')}
          inputMode="decimal"
          selectTextOnFocus
          onChangeText={(text) => km.applyChanges((values) => getKmChanges(values, text))}
          onBlur={() => normalizeField(km, parseTypedKm, formatKmText)}
        />
        <RideTextField
          name="minutes"
          label={t('form.minutes')}
          icon={Clock}
          placeholder={t('form.minutesPlaceholder')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onBlur={() => normalizeField(minutes, parseTypedDuration, formatTypedDuration)}
        />
      </FieldRow>
    </Field>
  );
}
