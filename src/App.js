import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from './AppProviders.js';
import { NavigationRoot } from './navigation/NavigationRoot.js';
import { useLanguageStore } from './store/languageStore.js';
import { useNotificationStore } from './store/notificationStore.js';
import { useRideLinkStore } from './store/rideLinkStore.js';
import { useSessionStore } from './store/sessionStore.js';

const FONT_FILES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const selectIsRestored = (state) => state.isRestored;

// The navigator hides the splash screen when its first frame is ready.
SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const restoredStates = [
    useSessionStore(selectIsRestored),
    useLanguageStore(selectIsRestored),
    useRideLinkStore(selectIsRestored),
    useNotificationStore(selectIsRestored),
  ];

  if (!(areFontsLoaded || fontError) || restoredStates.includes(false)) return null;
  return (
    <AppProviders services={services}>
      <NavigationRoot />
    </AppProviders>
  );
}
