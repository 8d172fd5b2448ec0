import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Icon } from '../common/Icon.js';

export function AvailabilityCell({ isAvailable, iconSize = 15, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.cell, isAvailable && styles.available, style]}>
      {isAvailable && <Icon icon={Check} color="onPrimary" size={iconSize} strokeWidth={2.6} />}
    </View>
  );
}

const createStyles = (colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.surfaceVariant,
  },
  available: { backgroundColor: colors.primary },
});
