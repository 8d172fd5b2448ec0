import { getLevelName } from '@rafaga/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRAND_GRADIENT } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { StatRow } from '../common/StatRow.js';
import { Text } from '../common/Text.js';

/** Another rider's level and ride counts. */
export function RiderLevelCard({ profile }) {
  const { t } = useTranslation('riders');
  const { formatNumber } = useFormat();
  const { level, points, checkedInRideCount, totalKm, organisedRideCount } = profile;
  const stats = [
    {
      value: formatNumber(checkedInRideCount),
      label: t('profile.rides', { count: checkedInRideCount }),
    },
    { value: formatNumber(totalKm), label: 'km' },
    {
      value: formatNumber(organisedRideCount),
      label: t('profile.organised', { count: organisedRideCount }),
    },
  ];

  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.9, y: 1.2 }}
      style={styles.card}
    >
      <View style={styles.levelLine}>
        <LevelBadge level={level} size={46} />
        <View style={styles.levelTexts}>
          <Text variant="section" color="white">
            {getLevelName(level)}
          </Text>
          <Text variant="secondary" color="white">
            {t('profile.points', { points: formatNumber(points) })}
          </Text>
        </View>
      </View>
      <StatRow isOnBrand stats={stats} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.feature },
  levelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  levelTexts: { flex: 1 },
});
