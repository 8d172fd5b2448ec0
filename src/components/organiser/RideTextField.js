import { useRideField } from '../../hooks/organiser/useRideField.js';
import { TextField } from '../common/TextField.js';

/** A text field of the ride form. An empty one is not reported until the form is submitted. */
export function RideTextField({ name, ...props }) {
  const { value, error, onChange, validate } = useRideField(name);

  function handleChangeText(text) {
    onChange(text);
    if (error) validate();
  }

  return (
    <TextField
      value={value}
      error={error}
      onChangeText={handleChangeText}
      onBlur={value ? validate : undefined}
      {...props}
    />
  );
}
