import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout.js';
import { TONES } from '../../constants/colors.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Icon } from './Icon.js';

/** An icon on a tinted square. `tone` is a key of `TONES`. */
export function IconTile({ icon, tone = 'info', size = 36 }) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={content} size={size * 0.53} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
