import { Platform } from 'react-native';
import { AndroidPickerDialog } from './AndroidPickerDialog.js';
import { IosPickerSheet } from './IosPickerSheet.js';
import { formatZonedPart, replaceZonedPart } from './zonedDateTime.js';

const convertToDate = (timestamp) => (timestamp ? new Date(timestamp) : undefined);

/**
 * Open while mounted; times are epoch milliseconds. `minimum` and `maximum` limit only the day,
 * because Android's time picker has no bounds.
 */
export function DateTimePicker({ mode, value, timeZone, minimum, maximum, onConfirm, onDismiss }) {
  const Picker = Platform.OS === 'ios' ? IosPickerSheet : AndroidPickerDialog;
  const bounds = mode === 'date' && {
    minimumDate: convertToDate(minimum),
    maximumDate: convertToDate(maximum),
  };

  // iOS clamps the time of day to the bounds, so only the edited part is taken from the result.
  function handleConfirm(pickedDate) {
    const part = formatZonedPart(pickedDate, { mode, timeZone });
    onConfirm(replaceZonedPart(value, part, { mode, timeZone }));
  }

  return (
    <Picker
      options={{ mode, value: new Date(value), timeZoneName: timeZone, ...bounds }}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
