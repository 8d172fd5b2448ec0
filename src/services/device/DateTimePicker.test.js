import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/index.js';
import { DateTimePicker } from './DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = Date.parse('2027-03-21T09:00+01:00');
const onConfirm = jest.fn();
const onDismiss = jest.fn();

const nativePicker = Platform.select({
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    getOpenCount: () => DateTimePickerAndroid.open.mock.calls.length,
    confirm: (isoText) => nativePicker.getOptions().onValueChange({}, new Date(isoText)),
    dismiss: () => nativePicker.getOptions().onDismiss(),
  },
  ios: {
    getOptions: () => screen.UNSAFE_getByType('NativePicker').props,
    getOpenCount: () => screen.UNSAFE_getAllByType('NativePicker').length,
    confirm(isoText) {
      fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, new Date(isoText));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  },
});

const buildPicker = (props) => (
  <DateTimePicker
    mode="date"
    value={VALUE}
    timeZone="Europe/Madrid"
    onConfirm={onConfirm}
    onDismiss={onDismiss}
    {...props}
  />
);

beforeAll(() => i18n.changeLanguage('en'));

test('keeps the local time of day when the picked date is after a clock change', () => {
  render(buildPicker());

  nativePicker.confirm('2027-03-28T10:00+02:00');

  expect(onConfirm.mock.calls).toEqual([[Date.parse('2027-03-28T07:00Z')]]);
});

test('keeps the date when a time is picked', () => {
  render(buildPicker({ mode: 'time' }));

  nativePicker.confirm('2027-01-10T18:30+01:00');

  expect(onConfirm.mock.calls).toEqual([[Date.parse('2027-03-21T18:30+01:00')]]);
});

test('shows the time zone of the ride', () => {
  render(buildPicker({ timeZone: 'Atlantic/Canary' }));

  expect(nativePicker.getOptions().timeZoneName).toBe('Atlantic/Canary');
});

test('limits the day to the bounds', () => {
  render(buildPicker({ minimum: VALUE - 1, maximum: VALUE + 1 }));

  expect(nativePicker.getOptions()).toMatchObject({
    minimumDate: new Date(VALUE - 1),
    maximumDate: new Date(VALUE + 1),
  });
});

test('does not limit the time of day', () => {
  render(buildPicker({ mode: 'time', minimum: VALUE }));

  expect(nativePicker.getOptions().minimumDate).toBeUndefined();
});

test('opens one picker however often it is rendered', () => {
  render(buildPicker());

  screen.rerender(buildPicker({ onConfirm: jest.fn(), minimum: VALUE - 1 }));

  expect(nativePicker.getOpenCount()).toBe(1);
});

test('confirms through the callback of the latest render', () => {
  render(buildPicker({ onConfirm: jest.fn() }));
  screen.rerender(buildPicker());

  nativePicker.confirm('2027-03-22T09:00+01:00');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('confirms nothing when it is dismissed', () => {
  render(buildPicker());

  nativePicker.dismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
