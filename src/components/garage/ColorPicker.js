import { MOTORCYCLE_COLORS } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOTORCYCLE_COLOR_VALUES } from '../../constants/colors.js';
import { RADIUS, SIZES } from '../../constants/layout.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Touchable } from '../common/Touchable.js';

export function ColorPicker({ value, onChange }) {
  const { t } = useTranslation('garage');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('form.color')} style={styles.row}>
      {MOTORCYCLE_COLORS.map((color) => {
        const fill = MOTORCYCLE_COLOR_VALUES[color];
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            label={t(`colors.${color}`)}
            aria-checked={isSelected}
            pressedScale={0.9}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.ring,
                isSelected
                  ? { borderColor: fill, backgroundColor: colors.white }
                  : { borderColor: colors.transparent },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: fill, borderColor: colors.white }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  target: {
    flexShrink: 1,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 1, borderRadius: RADIUS.pill, borderWidth: 2 },
  swatch: { width: 30, height: 30, borderRadius: RADIUS.pill, borderWidth: 1.5 },
});
