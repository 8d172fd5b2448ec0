import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { RADIUS } from '../../constants/layout.js';
import { useServices } from '../../hooks/common/useServices.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useTheme } from '../../hooks/common/useTheme.js';

const CORNERS_PATH =
  'M2 22V12Q2 2 12 2h10M78 2h10q10 0 10 10v10M98 78v10q0 10-10 10H78M22 98H12Q2 98 2 88V78';

/** The camera preview with aiming corners. The camera is released while another screen is on top. */
export function Viewfinder({ isActive, onScan, onError }) {
  const { QrScanner } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  return (
    <View style={styles.viewfinder}>
      {isActive && isFocused && (
        <QrScanner onScan={onScan} onError={onError} style={StyleSheet.absoluteFill} />
      )}
      <View aria-hidden style={styles.corners}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const createStyles = (colors) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.ink,
  },
  corners: {
    position: 'absolute',
    top: '15%',
    right: '15%',
    bottom: '15%',
    left: '15%',
    pointerEvents: 'none',
  },
});
