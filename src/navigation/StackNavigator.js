import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './stackOptions.js';

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const TOUCH_BLOCK_MS = 300;

/**
 * Blocks touches briefly when a screen closes. A closing screen passes them to the one below, where
 * the second tap of a double tap would press whatever has the same position.
 */
export function StackNavigator({ children }) {
  const [areTouchesBlocked, setAreTouchesBlocked] = useState(false);

  useEffect(() => {
    if (!areTouchesBlocked) return undefined;
    const timeoutId = setTimeout(() => setAreTouchesBlocked(false), TOUCH_BLOCK_MS);
    return () => clearTimeout(timeoutId);
  }, [areTouchesBlocked]);

  return (
    <>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenListeners={{ beforeRemove: () => setAreTouchesBlocked(true) }}
      >
        {children}
      </Stack.Navigator>
      {areTouchesBlocked && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}
