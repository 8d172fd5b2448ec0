import { CHECK_IN_POINTS, getLevelProgress, POINTS_PER_KM } from '@rafaga/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { Text } from '../common/Text.js';
import { LevelProgressBar } from './LevelProgressBar.js';

/** Itemises the points of a check-in and shows the progress that they lead to. */
export function AwardCard({ award }) {
  const { t } = useTranslation('rideDay');
  const { formatKm, formatNumber } = useFormat();
  const { nextLevel, missingPoints, fraction } = getLevelProgress(award.totalPoints);
  const rows = [
    { icon: CircleCheck, title: t('levelUp.checkIn'), amount: `+${CHECK_IN_POINTS}` },
    {
      icon: Route,
      title: formatKm(award.km),
      amount: `+${formatNumber(award.km * POINTS_PER_KM)}`,
    },
    {
      icon: Flame,
      title: t('levelUp.streak'),
      amount: t('levelUp.weeks', { count: award.streakWeeks }),
    },
  ];

  return (
    <Card style={styles.card}>
      <View>
        {rows.map(({ icon, title, amount }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={<Text variant="bodyStrong">{amount}</Text>}
            style={styles.row}
          />
        ))}
      </View>
      <LevelProgressBar fraction={fraction} />
      <View style={styles.totals}>
        <Text variant="label">{t('points', { count: award.totalPoints })}</Text>
        <Text variant="secondary" color="textSecondary">
          {nextLevel === null
            ? t('levelCard.topLevel')
            : t('levelUp.toNextLevel', { count: missingPoints, level: nextLevel })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, borderRadius: RADIUS.feature },
  row: { minHeight: 0, paddingVertical: 7 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
