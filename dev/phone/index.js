import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../../src/App.js';
import { createDeviceServices } from '../../src/services/device/createDeviceServices.js';
import { createEmulatorBackend } from '../createEmulatorBackend.js';
import { getPorts } from '../emulatorSettings.js';
import { createFakePushService } from '../fakes/createFakePushService.js';
import { getDevelopmentConfig } from '../getDevelopmentConfig.js';

// The emulators run on the computer that serves this bundle, at the same port offset as Metro.
const [host, metroPort] = Constants.expoConfig.hostUri.split(':');
const portOffset = Number(metroPort) - getPorts().phone;

const deviceServices = createDeviceServices();
const persistence = getReactNativePersistence(AsyncStorage);
const { api } = createEmulatorBackend({ host, portOffset, persistence });
const pushService = createFakePushService(api);
const services = { ...deviceServices, api, config: getDevelopmentConfig(portOffset), pushService };

// Lets the debugger's console emit start and cancel events.
globalThis.rafagaFakes = { pushService };

registerRootComponent(() => <App services={services} />);
