import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

function Figure({ icon, value }) {
  return (
    <View style={styles.figure}>
      <Icon icon={icon} color="textSecondary" size={15} />
      <Text variant="label">{value}</Text>
    </View>
  );
}

export function RideCardFigures({ ride, participantCount, onPress }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const km = format.formatKm(ride.km);
  const duration = format.formatMinutes(ride.minutes);

  return (
    <Touchable
      label={t('card.figures', { km, duration, participantCount, riderLimit: ride.riderLimit })}
      pressedScale={1}
      onPress={onPress}
      style={styles.figures}
    >
      <Figure icon={Route} value={km} />
      <Figure icon={Clock} value={duration} />
      <Figure icon={Users} value={`${participantCount}/${ride.riderLimit}`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    rowGap: 2,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
