import { getDistanceKm, isInServiceArea } from '@rafaga/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../constants/colors.js';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { useFormat } from '../../hooks/common/useFormat.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { Button } from '../common/Button.js';
import { IconTile } from '../common/IconTile.js';
import { Notice } from '../common/Notice.js';
import { Text } from '../common/Text.js';
import { PURPOSE_ICONS } from './CenterPin.js';

const LOCALITY_RADIUS_KM = 5;

/** Describes the point under the pin, and confirms it. Its rounded top overlaps the map. */
export function PointPickerPanel({ purpose, point, locality, onConfirm }) {
  const { t } = useTranslation('organiser');
  const { formatKm } = useFormat();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const distanceKm = getDistanceKm(point, locality);
  const isAllowed = purpose !== 'start' || isInServiceArea(point);
  const description =
    distanceKm <= LOCALITY_RADIUS_KM
      ? locality.name
      : t('picker.distanceFromLocality', { distance: formatKm(distanceKm), name: locality.name });

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <View style={styles.summary}>
        <IconTile icon={PURPOSE_ICONS[purpose]} size={48} />
        <View style={styles.texts}>
          <Text role="heading" variant="overline" color="primary">
            {t(`picker.purposes.${purpose}`)}
          </Text>
          <Text variant="section" numberOfLines={1} aria-live="polite">
            {description}
          </Text>
        </View>
      </View>
      {isAllowed ? (
        <Notice
          icon={purpose === 'garage' ? ShieldCheck : Move}
          tone={purpose === 'garage' ? 'info' : 'neutral'}
          message={t(`picker.hints.${purpose}`)}
        />
      ) : (
        <Notice icon={TriangleAlert} tone="error" message={t('validation.start.outside-spain')} />
      )}
      <Button label={t('picker.confirm')} disabled={!isAllowed} onPress={onConfirm} />
    </View>
  );
}

const createStyles = (colors) => ({
  panel: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingHorizontal: GUTTER,
    paddingTop: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
