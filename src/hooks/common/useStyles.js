import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme.js';

/** Returns the style sheet of `createStyles(colors)`, a module-level function, for the current theme. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(colors)), [createStyles, colors]);
}
