import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** Creating the instance installs the handlers for uncaught errors, so call this at start-up. */
export function createCrashReporter() {
  const crashlytics = getCrashlytics();

  return {
    recordError(error) {
      // Crashlytics ignores a thrown value that is not an Error.
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
    },
  };
}
