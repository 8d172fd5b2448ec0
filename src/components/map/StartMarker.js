import { View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';

export const START_MARKER_SIZE = 48;

export function StartMarker() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const createStyles = (colors) => ({
  halo: {
    width: START_MARKER_SIZE,
    height: START_MARKER_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentHalo,
  },
  dot: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 3.5,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
});
