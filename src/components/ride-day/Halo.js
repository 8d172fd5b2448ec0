import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS, RADIUS } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';

const PULSE_MS = 900;

/** Two rings of the color token `color` around `children`. They grow in, repeatedly if `isPulsing`. */
export function Halo({ size, color, ringOpacity = 1, isPulsing = false, children }) {
  const { colors } = useTheme();
  const scale = useSharedValue(0.85);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isPulsing
        ? withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true)
        : withTiming(1, { duration: MOTION_MS }),
    );
  }, [isPulsing, scale]);

  const fill = { backgroundColor: colors[color], opacity: ringOpacity };
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      <Animated.View style={[styles.ring, fill, { width: size, height: size }, scaleStyle]} />
      <View style={[styles.ring, fill, { width: size * 0.75, height: size * 0.75 }]} />
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill },
});
