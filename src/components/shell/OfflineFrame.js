import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { Screen } from '../common/Screen.js';
import { OfflineBar } from './OfflineBar.js';

/** Shows the Offline bar above every screen. The bar takes the top inset, so screens get none. */
export function OfflineFrame({ children }) {
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );
  return (
    <Screen isFullBleed={!isOffline}>
      {isOffline && <OfflineBar />}
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
