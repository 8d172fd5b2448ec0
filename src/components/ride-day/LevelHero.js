import { getLevelName } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useIsShortScreen } from '../../hooks/common/useIsShortScreen.js';
import { LevelBadge } from '../common/LevelBadge.js';
import { Text } from '../common/Text.js';
import { Halo } from './Halo.js';

const MIN_HALO_SIZE = 96;
const MAX_HALO_SIZE = 220;

/** The height that the rest of the celebration screen needs. */
const RESERVED_HEIGHT = 570;

/** The badge and name of a new level: stacked, or side by side on a short screen. */
export function LevelHero({ level }) {
  const { t } = useTranslation('rideDay');
  const isShortScreen = useIsShortScreen();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const haloSize = Math.max(MIN_HALO_SIZE, Math.min(MAX_HALO_SIZE, availableHeight));
  const align = isShortScreen ? 'left' : 'center';

  return (
    <View style={[styles.hero, isShortScreen && styles.row]}>
      <Halo size={haloSize} color="onBrandHalo">
        <LevelBadge level={level} size={haloSize * 0.48} />
      </Halo>
      <View style={styles.texts}>
        <Text variant="overline" color="accentSoft" align={align}>
          {t('levelUp.overline')}
        </Text>
        <Text role="heading" variant="display" color="white" align={align}>
          {getLevelName(level)}
        </Text>
        <Text color="onBrandSecondary" align={align}>
          {t('levelUp.message')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.lg },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: SPACING.xs },
});
