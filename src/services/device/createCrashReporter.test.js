import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './createCrashReporter.js';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

test('starts Crashlytics before any error is recorded', () => {
  createCrashReporter();

  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('records an Error unchanged', () => {
  const error = new TypeError('ride is undefined');

  createCrashReporter().recordError(error);

  expect(recordError.mock.calls[0][1]).toBe(error);
});

test('wraps a thrown value that is not an Error', () => {
  createCrashReporter().recordError('not supported');

  expect(recordError.mock.calls[0][1]).toEqual(new Error('not supported'));
});
