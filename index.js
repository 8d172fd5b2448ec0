import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './src/App.js';
import { createDeviceServices } from './src/services/device/createDeviceServices.js';
import { createPushService } from './src/services/device/createPushService.js';
import { createApi } from './src/services/firebase/createApi.js';
import { createFirebase } from './src/services/firebase/createFirebase.js';

const { version, extra } = Constants.expoConfig;
const { firebaseOptions, webBaseUrl, operatorName, operatorEmail } = extra;

// First, so that Crashlytics also reports an error thrown by the rest of the start-up.
const deviceServices = createDeviceServices();
const persistence = getReactNativePersistence(AsyncStorage);
const api = createApi(createFirebase({ options: firebaseOptions, persistence }));

const services = {
  ...deviceServices,
  api,
  config: { version, webBaseUrl, operatorName, operatorEmail },
  pushService: createPushService(api),
};

registerRootComponent(() => <App services={services} />);
