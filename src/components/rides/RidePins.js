import { View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { RADIUS } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Text } from '../common/Text.js';

export const DATE_PIN_SIZE = { width: 72, height: 40 };
export const CLUSTER_PIN_SIZE = { width: 54, height: 54 };

/** One ride on the map. Its tip is at the bottom centre of `DATE_PIN_SIZE`. */
export function DatePin({ label, isSelected, isCancelled }) {
  const styles = useStyles(createStyles);
  const surfaceStyle = isSelected ? styles.selectedSurface : styles.surface;
  return (
    <View style={styles.datePin}>
      <View style={[styles.bubble, surfaceStyle]}>
        <Text
          variant="label"
          color={isSelected ? 'onPinSelected' : 'ink'}
          allowFontScaling={false}
          numberOfLines={1}
          style={isCancelled && styles.cancelled}
        >
          {label}
        </Text>
      </View>
      <View style={[styles.tip, surfaceStyle]} />
    </View>
  );
}

export function ClusterPin({ rideCount }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text variant="bodyStrong" color="white" allowFontScaling={false}>
          {rideCount}
        </Text>
      </View>
    </View>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill };

const createStyles = (colors) => ({
  datePin: { ...DATE_PIN_SIZE, alignItems: 'center', paddingTop: 3 },
  bubble: { ...CENTERED, width: 66, height: 30, boxShadow: SHADOWS.floating },
  tip: { width: 9, height: 9, marginTop: -5, transform: [{ rotate: '45deg' }] },
  surface: { backgroundColor: colors.white },
  selectedSurface: { backgroundColor: colors.pinSelected },
  cancelled: { textDecorationLine: 'line-through' },
  halo: { ...CENTERED, ...CLUSTER_PIN_SIZE, backgroundColor: colors.primaryHalo },
  cluster: {
    ...CENTERED,
    width: 42,
    height: 42,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.brand,
  },
});
