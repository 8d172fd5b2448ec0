import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App.js';
import { createEmulatorBackend } from '../createEmulatorBackend.js';
import { LOOPBACK_HOST } from '../emulatorSettings.js';
import { getDevelopmentConfig } from '../getDevelopmentConfig.js';
import { createPreviewServices } from './createPreviewServices.js';

/** `auth.authStateReady()` would wait for the network, which the app's start-up must not do. */
function hasStoredSession() {
  return Object.keys(localStorage).some((key) => key.startsWith('firebase:authUser:'));
}

export async function startPreview(options = {}) {
  // BottomSheetTextInput calls this on blur, and react-native-web has it under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  // Hides inactive routes from focus and assistive technology, as on a phone.
  enableScreens();

  const { portOffset, customToken } = options;
  const { auth, api } = createEmulatorBackend({
    host: LOOPBACK_HOST,
    portOffset,
    persistence: browserLocalPersistence,
  });
  const config = getDevelopmentConfig(portOffset);
  const { services, fakes } = createPreviewServices({ api, config, options });
  window.top.rafagaFakes = fakes;

  if (customToken && !hasStoredSession()) await signInWithCustomToken(auth, customToken);

  registerRootComponent(() => <App services={services} />);
}
