import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

const MONDAY = 1;

/** Opens the dialog once per mount; the library's component reopens it on every new callback. */
export function AndroidPickerDialog({ options, onConfirm, onDismiss }) {
  const [initialOptions] = useState(options);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(initialOptions.mode);
    };
  }, [initialOptions]);

  return null;
}
