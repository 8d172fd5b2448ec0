import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { StopConnector } from '../map/StopConnector.js';

/** One point of the form's route. `order` 0 is the start. */
export function RoutePointRow({ order, label, isLast, onPress }) {
  const { t } = useTranslation('organiser');
  const isStart = order === 0;
  return (
    <Touchable
      label={t(isStart ? 'route.startOptions' : 'route.stopOptions', { order, label })}
      pressedScale={0.99}
      onPress={onPress}
      style={styles.row}
    >
      <StopConnector order={order} isLast={isLast} />
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Icon icon={isStart ? Pencil : Ellipsis} color="textSecondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1, paddingVertical: SPACING.xs },
});
