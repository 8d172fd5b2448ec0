import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { MotorcycleIllustration } from '../illustrations/MotorcycleIllustration.js';

const NARROW_WINDOW_WIDTH = 360;

/** A motorcycle at the end of a row. Its black tyres need a light backdrop in the dark theme. */
export function MotorcycleThumbnail({ motorcycle: { type, color } }) {
  const { colors, isDark } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const backgroundColor = isDark ? colors.illustrationBackground : colors.transparent;

  return (
    <View style={{ padding: SPACING.xs, borderRadius: RADIUS.tile, backgroundColor }}>
      <MotorcycleIllustration type={type} color={color} width={isNarrow ? 44 : 64} />
    </View>
  );
}
