import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_GRADIENT } from '../../constants/colors.js';

/** The root of a screen drawn on the brand gradient, in both themes. */
export function BrandBackdrop({
  statusBarStyle = 'light',
  colors = BRAND_GRADIENT,
  locations,
  children,
}) {
  const isFocused = useIsFocused();
  // The Offline bar takes the top inset, and leaves the status bar on the theme's background.
  const isBehindStatusBar = useSafeAreaInsets().top > 0;
  return (
    <LinearGradient colors={colors} locations={locations} style={styles.backdrop}>
      {isFocused && isBehindStatusBar && <StatusBar style={statusBarStyle} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
