import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { TextInput } from 'react-native';
import { App } from '../../src/App.js';
import { createEmulatorBackend } from '../createEmulatorBackend.js';
import { LOOPBACK_HOST } from '../emulatorSettings.js';
import { getDevelopmentConfig } from '../getDevelopmentConfig.js';
import { createPreviewServices } from './createPreviewServices.js';

export async function startPreview(options = {}) {
  // BottomSheetTextInput calls this on blur, and react-native-web has it under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const { portOffset, customToken } = options;
  const { auth, api } = createEmulatorBackend({
    host: LOOPBACK_HOST,
    portOffset,
    persistence: browserLocalPersistence,
  });
  const config = getDevelopmentConfig(portOffset);
  const { services, fakes } = createPreviewServices({ api, config, options });
  window.top.rafagaFakes = fakes;

  await auth.authStateReady();
  if (customToken && !auth.currentUser) await signInWithCustomToken(auth, customToken);

  registerRootComponent(() => <App services={services} />);
}
