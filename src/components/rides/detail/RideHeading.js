import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/layout.js';
import { useFormat } from '../../../hooks/common/useFormat.js';
import { StatRow } from '../../common/StatRow.js';
import { Tag } from '../../common/Tag.js';
import { Text } from '../../common/Text.js';
import { TagChips } from '../TagChips.js';

export function RideHeading({ ride, participantCount }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const stats = [
    { value: format.formatKm(ride.km), label: t('detail.route') },
    { value: format.formatMinutes(ride.minutes), label: t('detail.riding') },
    { value: `${participantCount}/${ride.riderLimit}`, label: t('detail.riders') },
  ];

  return (
    <View style={styles.heading}>
      <Text variant="overline" color="primary">
        {format.formatLongDateTime(ride.startsAt, ride.timeZone)}
      </Text>
      <Text role="heading" variant="heading" style={styles.title}>
        {ride.title}
      </Text>
      <TagChips tags={ride.tags} style={styles.tags}>
        {ride.pace && <Tag icon={Gauge} label={t(`detail.pace.${ride.pace}`)} />}
      </TagChips>
      <StatRow stats={stats} style={styles.stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { fontSize: 24, lineHeight: 30 },
  tags: { marginTop: 6 },
  stats: { marginTop: SPACING.md },
});
