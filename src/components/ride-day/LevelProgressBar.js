import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS, RADIUS } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';

/** `fraction` is from 0 to 1. */
export function LevelProgressBar({ fraction, isOnBrand = false }) {
  const { t } = useTranslation('rideDay');
  const styles = useStyles(createStyles);
  const percent = Math.floor(fraction * 100);
  const filledPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledPercent.get()}%` }));

  useEffect(() => {
    filledPercent.set(withTiming(percent, { duration: MOTION_MS }));
  }, [percent, filledPercent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('levelCard.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnBrand && styles.trackOnBrand]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const createStyles = (colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  trackOnBrand: { backgroundColor: colors.onBrandTrack },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
});
