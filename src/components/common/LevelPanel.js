import { getLevelName } from '@rafaga/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { LevelBadge } from './LevelBadge.js';
import { Text } from './Text.js';

/** A level's badge and name on the brand gradient, above `children`. `trailing` ends the title row. */
export function LevelPanel({ level, subtitle, trailing, children }) {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.9, y: 1.2 }}
      style={styles.panel}
    >
      <View style={styles.titleRow}>
        <LevelBadge level={level} size={46} />
        <View style={styles.texts}>
          <Text variant="section" color="white">
            {getLevelName(level)}
          </Text>
          <Text variant="secondary" color="white">
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.feature },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
