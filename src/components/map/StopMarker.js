import Flag from 'lucide-react-native/icons/flag';
import { Text, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useTheme } from '../../hooks/common/useTheme.js';

export const STOP_MARKER_SIZE = 28;

/** A numbered stop, or the start when `order` is 0. On a map it is white in both themes. */
export function StopMarker({ order, isOnMap = false }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  if (order === 0) {
    return (
      <View aria-hidden style={[styles.circle, styles.start]}>
        <Flag size={14} strokeWidth={2.5} color={colors.ink} />
      </View>
    );
  }
  return (
    <View style={[styles.circle, isOnMap ? styles.mapStop : styles.listStop]}>
      <Text
        allowFontScaling={false}
        style={[TEXT_STYLES.label, { color: isOnMap ? colors.brand : colors.primary }]}
      >
        {order}
      </Text>
    </View>
  );
}

const createStyles = (colors) => ({
  circle: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    borderRadius: STOP_MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: { backgroundColor: colors.accent },
  listStop: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
  mapStop: { borderWidth: 2.5, borderColor: colors.brand, backgroundColor: colors.white },
});
