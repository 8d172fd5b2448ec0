import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { StopMarker } from '../map/StopMarker.js';

/** One point of the form's route. `order` 0 is the start. */
export function RoutePointRow({ order, label, isLast, onPress }) {
  const { t } = useTranslation('organiser');
  const styles = useStyles(createStyles);
  const isStart = order === 0;
  return (
    <Touchable
      label={t(isStart ? 'route.startOptions' : 'route.stopOptions', { order, label })}
      pressedScale={0.99}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.segment, !isStart && styles.line]} />
        <StopMarker order={order} />
        <View style={[styles.segment, !isLast && styles.line]} />
      </View>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Icon icon={isStart ? Pencil : Ellipsis} color="textSecondary" size={18} />
    </Touchable>
  );
}

const createStyles = (colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  segment: { flex: 1, width: 2 },
  line: { backgroundColor: colors.border },
  label: { flex: 1, paddingVertical: SPACING.xs },
});
