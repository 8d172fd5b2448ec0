import { Text as NativeText } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography.js';
import { useTheme } from '../../hooks/common/useTheme.js';

/** `variant` is a key of `TEXT_STYLES`; `color` is the name of a color token. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
