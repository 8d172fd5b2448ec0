import { createFakeCamera } from '../fakes/createFakeCamera.js';
import { createFakeCrashReporter } from '../fakes/createFakeCrashReporter.js';
import { createFakeLocalNotifications } from '../fakes/createFakeLocalNotifications.js';
import { createFakeLocation } from '../fakes/createFakeLocation.js';
import { createFakePushService } from '../fakes/createFakePushService.js';
import { createFakeScanner } from '../fakes/createFakeScanner.js';
import { createFakeSystem } from '../fakes/createFakeSystem.js';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker.js';
import { FakeMapView } from '../fakes/map/FakeMapView.js';
import { mountedMaps } from '../fakes/map/mountedMaps.js';

/** Returns the app's `services`, and the `fakes` through which tests control them. */
export function createPreviewServices({ api, config, options }) {
  const { QrScanner, scanner } = createFakeScanner();
  const deviceServices = {
    location: createFakeLocation(options.location),
    camera: createFakeCamera(options.camera),
    system: createFakeSystem(),
    pushService: createFakePushService(api),
    localNotifications: createFakeLocalNotifications(options.notifications),
    crashReporter: createFakeCrashReporter(),
  };

  return {
    services: {
      ...deviceServices,
      api,
      config,
      QrScanner,
      MapView: FakeMapView,
      DateTimePicker: FakeDateTimePicker,
    },
    fakes: { ...deviceServices, scanner, maps: mountedMaps },
  };
}
