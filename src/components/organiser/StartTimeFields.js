import { DAY_MS, RIDE_BOUNDS, toWallClock } from '@rafaga/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useNow } from '../../hooks/common/useNow.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { getStartTimeZone } from '../../utils/rideFormValues.js';
import { Field } from '../common/Field.js';
import { PickerField } from '../common/PickerField.js';
import { FieldRow } from './FieldRow.js';

const MIN_FIELD_WIDTHS = [160, 112];

/** The date and time of the start, entered in the time zone of the start point. */
export function StartTimeFields() {
  const { t } = useTranslation('organiser');
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormat();
  const now = useNow();
  const { value: startsAt, error, onChange, validate } = useRideField('startsAt');
  const timeZone = getStartTimeZone(useWatch({ name: 'start' }));
  const [pickerMode, setPickerMode] = useState(null);
  const { clockTime } = toWallClock(startsAt, timeZone);
  const isDeviceTime = formatTime(startsAt, timeZone) === clockTime;

  function openPicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmTime(time) {
    setPickerMode(null);
    onChange(time);
    validate();
  }

  return (
    <>
      <Field
        error={error}
        hint={isDeviceTime ? null : t('form.localTime', { zone: t(`timeZones.${timeZone}`) })}
      >
        <FieldRow minWidths={MIN_FIELD_WIDTHS}>
          <PickerField
            label={t('form.date')}
            icon={Calendar}
            value={formatDate(startsAt, timeZone)}
            onPress={() => openPicker('date')}
          />
          <PickerField
            label={t('form.time')}
            icon={Clock}
            value={clockTime}
            onPress={() => openPicker('time')}
          />
        </FieldRow>
      </Field>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={startsAt}
          timeZone={timeZone}
          minimum={now}
          maximum={now + RIDE_BOUNDS.daysAhead.max * DAY_MS}
          onConfirm={confirmTime}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
