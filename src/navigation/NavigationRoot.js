import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { OfflineFrame } from '../components/shell/OfflineFrame.js';
import { useMyProfile } from '../hooks/common/useMyProfile.js';
import { useProfileId } from '../hooks/common/useProfileId.js';
import { useTheme } from '../hooks/common/useTheme.js';
import { navigationRef } from '../store/navigationRef.js';
import { useSessionStore } from '../store/sessionStore.js';
import { OnboardingStack } from './OnboardingStack.js';
import { SignedInStack } from './SignedInStack.js';
import { SignedOutStack } from './SignedOutStack.js';

const STACKS = { signedOut: SignedOutStack, onboarding: OnboardingStack, signedIn: SignedInStack };

function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

function useStackName() {
  const profileId = useProfileId();
  const profile = useMyProfile();
  const isGarageOfferPending = useSessionStore((state) => state.isGarageOfferPending);
  if (profileId === null) return 'signedOut';
  return profile === null || isGarageOfferPending ? 'onboarding' : 'signedIn';
}

export function NavigationRoot() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const stackName = useStackName();
  const CurrentStack = STACKS[stackName];

  // The stacks share route names, so each gets a new container and starts at its first screen.
  return (
    <NavigationContainer
      key={stackName}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => SplashScreen.hide()}
    >
      <BottomSheetModalProvider>
        {stackName === 'signedOut' ? (
          <CurrentStack />
        ) : (
          <OfflineFrame>
            <CurrentStack />
          </OfflineFrame>
        )}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
