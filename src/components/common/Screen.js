import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/common/useTheme.js';

/** The root of a screen. It starts below the status bar, unless `isFullBleed` (maps, brand screens). */
export function Screen({ isFullBleed = false, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = isFullBleed ? 0 : insets.top;
  return (
    <View style={[{ flex: 1, paddingTop, backgroundColor: colors.background }, style]}>
      {children}
    </View>
  );
}
