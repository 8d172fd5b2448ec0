import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { RADIUS } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from '../common/Icon.js';

const HEAD_SIZE = 46;
const STEM_HEIGHT = 18;

export const PURPOSE_ICONS = { garage: Warehouse, start: Flag, stop: MapPin };

/** Covers a map and points at the centre of the area inside its `padding`. */
export function CenterPin({ purpose, padding }) {
  const styles = useStyles(createStyles);
  const isStart = purpose === 'start';
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, padding]}>
      <View style={styles.target} />
      <View style={styles.pin}>
        <View style={[styles.head, isStart && styles.startHead]}>
          <Icon icon={PURPOSE_ICONS[purpose]} color={isStart ? 'ink' : 'white'} strokeWidth={2.4} />
        </View>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: {
    position: 'absolute',
    width: 28,
    height: 14,
    borderRadius: '50%',
    backgroundColor: colors.primaryHalo,
  },
  pin: { alignItems: 'center', transform: [{ translateY: -(HEAD_SIZE + STEM_HEIGHT) / 2 }] },
  head: {
    width: HEAD_SIZE,
    height: HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.brand,
    boxShadow: SHADOWS.floating,
  },
  startHead: { backgroundColor: colors.accent },
  stem: {
    width: 3,
    height: STEM_HEIGHT,
    borderBottomLeftRadius: RADIUS.pill,
    borderBottomRightRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
});
