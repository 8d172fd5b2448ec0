import { createContext, useContext } from 'react';
import { LIGHT_THEME } from '../../constants/themes.js';

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns `{ colors, isDark }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
