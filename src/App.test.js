import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import '../index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: { firebaseOptions: { apiKey: 'demo', appId: 'demo', projectId: 'demo-rafaga' } },
  },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

// Read before the first test clears the calls that the entry point made on import.
const [[RootComponent]] = registerRootComponent.mock.calls;
const backgroundHandlerCount = notifee.onBackgroundEvent.mock.calls.length;

async function launchApp() {
  render(<RootComponent />);
  return screen.findByRole('heading', { name: 'Ráfaga' });
}

describe('the production entry point', () => {
  test('opens on sign-in', async () => {
    expect(await launchApp()).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    await launchApp();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('registers the background notification handler before React renders', () => {
    expect(backgroundHandlerCount).toBe(1);
  });
});
