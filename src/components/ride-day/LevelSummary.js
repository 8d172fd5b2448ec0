import { getCurrentStreak, getLevelName, getLevelProgress } from '@rafaga/domain';
import { LinearGradient } from 'expo-linear-gradient';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useNow } from '../../hooks/common/useNow.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { StatRow } from '../common/StatRow.js';
import { Text } from '../common/Text.js';
import { LevelProgressBar } from './LevelProgressBar.js';

/** Level, progress, points, km and streak on the brand gradient. `trailing` ends the title row. */
export function LevelSummary({ profile, trailing }) {
  const { t } = useTranslation('rideDay');
  const { formatNumber } = useFormat();
  const now = useNow();
  const { level, nextLevel, missingPoints, fraction } = getLevelProgress(profile.points);
  const stats = [
    { value: formatNumber(profile.points), label: t('levelCard.points') },
    { value: formatNumber(profile.totalKm), label: t('levelCard.km') },
    {
      value: formatNumber(getCurrentStreak(profile, now)),
      label: t('levelCard.streak'),
      icon: Flame,
    },
  ];

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.9, y: 1.2 }}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <LevelBadge level={level} size={46} />
        <View style={styles.texts}>
          <Text variant="section" color="white">
            {getLevelName(level)}
          </Text>
          <Text variant="secondary" color="white">
            {nextLevel === null
              ? t('levelCard.topLevel')
              : t('levelCard.toNextLevel', { count: missingPoints, name: getLevelName(nextLevel) })}
          </Text>
        </View>
        {trailing}
      </View>
      <LevelProgressBar fraction={fraction} isOnBrand />
      <StatRow stats={stats} isOnBrand />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.feature },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
