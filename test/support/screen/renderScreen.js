import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../../../src/AppProviders.js';
import { useMyProfile } from '../../../src/hooks/common/useMyProfile.js';
import { useConnectivityStore } from '../../../src/store/connectivityStore.js';
import { useDialogStore } from '../../../src/store/dialogStore.js';
import { setLanguageOverride } from '../../../src/store/languageStore.js';
import { navigationRef } from '../../../src/store/navigationRef.js';
import { setSessionProfileId } from '../../../src/store/sessionStore.js';
import { useToastStore } from '../../../src/store/toastStore.js';
import { buildProfile } from '../records.js';
import { createFakeApi, createSubscription } from './createFakeApi.js';
import { createFakeServices } from './createFakeServices.js';

const Stack = createStackNavigator();
const EmptyScreen = () => null;

beforeEach(async () => {
  setSessionProfileId(null);
  for (const store of [useConnectivityStore, useDialogStore, useToastStore]) {
    store.setState(store.getInitialState(), true);
  }
  await AsyncStorage.clear();
});

function TestNavigator({ screens, params, needsProfile, onNavigate }) {
  const profile = useMyProfile();
  if (needsProfile && profile === null) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
      onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Lets storage reads, and the query notifications that follow them, reach the screen. */
export async function flushUpdates() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function setOffline(isDeviceOffline) {
  await act(async () => useConnectivityStore.setState({ isDeviceOffline }));
}

/**
 * Renders `Screen` as route `Tested`, above route `Previous`, in the app's providers with fake
 * services. Navigation to a route that is not in `routes` calls the returned `onNavigate`.
 */
export async function renderScreen(Screen, options = {}) {
  const { profile = buildProfile(), profileId = profile?.id ?? null, garagePoint = null } = options;
  const sessionApi = {
    session: { subscribeToProfileId: createSubscription(profileId) },
    profile: {
      subscribeToProfile: createSubscription(profile),
      subscribeToGaragePoint: createSubscription(garagePoint),
    },
    riders: {
      subscribeToOutgoingBlocks: createSubscription([]),
      subscribeToIncomingBlocks: createSubscription([]),
    },
  };
  const api = createFakeApi(sessionApi, options.api ?? {});
  const services = { ...createFakeServices({ ...options, api }), ...options.services };
  const onNavigate = jest.fn();
  setLanguageOverride(options.language ?? 'en');
  setSessionProfileId(profileId);

  render(
    <AppProviders services={services}>
      <TestNavigator
        screens={{ Previous: EmptyScreen, Tested: Screen, ...options.routes }}
        params={options.params}
        needsProfile={profile !== null}
        onNavigate={onNavigate}
      />
    </AppProviders>,
  );
  // The first pass restores storage, the second delivers the profile, the third the screen's data.
  await flushUpdates();
  await flushUpdates();
  await flushUpdates();

  return { api, services, onNavigate, getRouteName: () => navigationRef.getCurrentRoute().name };
}
