import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SHADOWS } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useRideFilterStore } from '../../store/rideFilterStore.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { IconTile } from '../common/IconTile.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { ORIGIN_ICONS } from './originIcons.js';

const BAR_HEIGHT = 56;
const BAR_RADIUS = 18;

/** Shows the origin, which is null while loading, and the radius, beside the list and map toggle. */
export function OriginBar({ origin, isMapShown, onEditOrigin, onToggleMap }) {
  const { t } = useTranslation('rides');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const radius = format.formatKm(useRideFilterStore((filters) => filters.radiusKm));
  const kind = origin?.kind ?? 'locality';
  const caption = t(origin ? `origin.from.${kind}` : 'loading');

  return (
    <View style={styles.bar}>
      <Touchable
        label={t('origin.edit', { caption, name: origin?.name ?? '', radius })}
        pressedScale={0.99}
        onPress={onEditOrigin}
        style={styles.origin}
      >
        <IconTile icon={ORIGIN_ICONS[kind]} />
        <View style={styles.texts}>
          <Text variant="overline" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
          <View style={styles.valueRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {origin?.name}
            </Text>
            <Text variant="bodyStrong">{origin ? `\u00A0· ${radius}` : radius}</Text>
          </View>
        </View>
        <Icon icon={ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      <IconButton
        icon={isMapShown ? List : MapIcon}
        label={t(isMapShown ? 'showList' : 'showMap')}
        onPress={onToggleMap}
        style={styles.toggle}
      />
    </View>
  );
}

const createStyles = (colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  origin: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  texts: { flex: 1, paddingVertical: SPACING.xs },
  valueRow: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  toggle: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_RADIUS },
});
