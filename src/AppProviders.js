import * as SplashScreen from 'expo-splash-screen';
import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './components/shell/CrashFallback.js';
import { DialogHost } from './components/shell/DialogHost.js';
import { RiderScopeProvider } from './components/shell/RiderScopeProvider.js';
import { ThemeProvider } from './components/shell/ThemeProvider.js';
import { ToastHost } from './components/shell/ToastHost.js';
import { useLanguage } from './hooks/common/useLanguage.js';
import { ServicesContext, useServices } from './hooks/common/useServices.js';
import { useAuthSession } from './hooks/session/useAuthSession.js';
import { useConnectivityMonitor } from './hooks/session/useConnectivityMonitor.js';
import { useRideLinkListener } from './hooks/session/useRideLinks.js';
import { i18n } from './i18n/index.js';
import { clearRiderCache } from './store/riderStorage.js';

function Session({ children }) {
  const { crashReporter } = useServices();
  const profileId = useAuthSession();
  useConnectivityMonitor(profileId);
  useRideLinkListener();

  function handleCrash(error) {
    crashReporter.recordError(error);
    SplashScreen.hide();
  }

  // A stored cache can be valid JSON and still break a screen, so a restart begins without it.
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={handleCrash}
      onReset={() => clearRiderCache(profileId)}
    >
      <RiderScopeProvider key={profileId} profileId={profileId}>
        {children}
      </RiderScopeProvider>
    </ErrorBoundary>
  );
}

/** Provides everything that a screen needs except navigation. */
export function AppProviders({ services, children }) {
  const { language } = useLanguage();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <Session>{children}</Session>
              <ToastHost />
              <DialogHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
