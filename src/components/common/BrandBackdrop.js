import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/colors.js';

/** The root of a screen drawn on the brand gradient, in both themes. */
export function BrandBackdrop({
  statusBarStyle = 'light',
  colors = BRAND_GRADIENT,
  locations,
  children,
}) {
  const isFocused = useIsFocused();
  return (
    <LinearGradient colors={colors} locations={locations} style={styles.backdrop}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1 } });
