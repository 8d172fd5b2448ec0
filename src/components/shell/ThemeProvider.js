import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME } from '../../constants/themes.js';
import { ThemeContext } from '../../hooks/common/useTheme.js';

// These override Paper's default theme. Its Babel plugin cannot rewrite an import of
// `MD3LightTheme` or `MD3DarkTheme`, which would bundle every Paper component.
function getPaperOverrides({ isDark, colors }) {
  return { dark: isDark, colors: { ...colors, onSurface: colors.text } };
}

/** Follows the system's color scheme, and themes Paper from the same tokens. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperOverrides = useMemo(() => getPaperOverrides(theme), [theme]);
  const paperTheme = usePaperTheme(paperOverrides);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
