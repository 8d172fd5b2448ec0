import { camera } from './camera.js';
import { createCrashReporter } from './createCrashReporter.js';
import { createLocalNotifications } from './createLocalNotifications.js';
import { DateTimePicker } from './DateTimePicker.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { QrScanner } from './QrScanner.js';
import { system } from './system.js';

/** Returns the services that wrap native modules. Call it once, from an entry point. */
export function createDeviceServices() {
  const crashReporter = createCrashReporter();
  const localNotifications = createLocalNotifications(crashReporter);
  return {
    camera,
    crashReporter,
    localNotifications,
    location,
    system,
    DateTimePicker,
    MapView,
    QrScanner,
  };
}
