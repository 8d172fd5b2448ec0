import { RIDE_BOUNDS } from '@rafaga/domain';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Returns one field of the surrounding ride form, with its `error` as user text.
 * `applyChanges(getChanges)` sets the several fields that `getChanges(values)` returns.
 */
export function useRideField(name) {
  const { t } = useTranslation('organiser');
  const { getValues, getFieldState, setValue, trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const issue = fieldState.error?.message;

  function applyChanges(getChanges) {
    const changes = Object.entries(getChanges(getValues()));
    for (const [changedName, value] of changes) setValue(changedName, value, { shouldDirty: true });

    const invalidNames = changes
      .map(([changedName]) => changedName)
      .filter((changedName) => getFieldState(changedName).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
  }

  return {
    value: field.value,
    error: issue && t(`validation.${name}.${issue}`, RIDE_BOUNDS[name]),
    onChange: field.onChange,
    validate: () => trigger(name),
    applyChanges,
  };
}
