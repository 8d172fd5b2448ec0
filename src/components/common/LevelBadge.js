import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Text } from './Text.js';

const HEXAGON_PATH = 'M50 6 88 28v44L50 94 12 72V28Z';

/** The hexagon with a level's number. `isLocked` draws a level that has not been reached. */
export function LevelBadge({ level, size = 22, isLocked = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = isLocked ? colors.surfaceVariant : colors.accent;
  const fontSize = Math.max(12, size * 0.44);
  return (
    <View
      accessible
      role="img"
      aria-label={t('level', { level })}
      style={[styles.badge, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HEXAGON_PATH} fill={fill} stroke={fill} strokeWidth={10} strokeLinejoin="round" />
      </Svg>
      <Text
        variant="heading"
        color={isLocked ? 'textSecondary' : 'ink'}
        allowFontScaling={false}
        style={[styles.number, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {level}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});
