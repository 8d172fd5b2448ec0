import { DISPLACEMENT_RANGE, MOTORCYCLE_TEXT_LENGTH } from '@rafaga/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField.js';

/** The form's `make`, `model` or `displacement` field, with its label and error. */
export function MotorcycleTextField({ name, ...props }) {
  const { t } = useTranslation('garage');
  const limits = { ...MOTORCYCLE_TEXT_LENGTH, ...DISPLACEMENT_RANGE };
  return (
    <Controller
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <TextField
          ref={ref}
          label={t(`form.${name}`)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={error && t(`fieldErrors.${name}.${error.message}`, limits)}
          autoCorrect={false}
          {...props}
        />
      )}
    />
  );
}
