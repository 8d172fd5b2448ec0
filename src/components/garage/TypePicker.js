import { MOTORCYCLE_TYPES } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { useTheme } from '../../hooks/common/useTheme.js';
import { Field } from '../common/Field.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { MotorcycleIllustration } from '../illustrations/MotorcycleIllustration.js';

/** The selected type is drawn in `color`, and the others in grey. */
export function TypePicker({ value, color, onChange }) {
  const { t } = useTranslation('garage');
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const unselectedColor = isDark ? 'graphite' : 'silver';
  return (
    <Field label={t('form.type')}>
      <View role="radiogroup" aria-label={t('form.type')} style={styles.grid}>
        {MOTORCYCLE_TYPES.map((type) => {
          const isSelected = type === value;
          const label = t(`motorcycleTypes.${type}`);
          return (
            <Touchable
              key={type}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <View style={[styles.picture, isDark && styles.darkPicture]}>
                <MotorcycleIllustration
                  type={type}
                  color={isSelected ? color : unselectedColor}
                  width={62}
                />
              </View>
              <Text
                variant="caption"
                color={isSelected ? 'onPrimaryContainer' : 'text'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const createStyles = (colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    paddingBottom: 6,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picture: { alignSelf: 'stretch', alignItems: 'center', paddingTop: 6 },
  // Tyres and engines would vanish on a dark surface.
  darkPicture: {
    marginBottom: SPACING.xs,
    borderTopLeftRadius: RADIUS.input - 1,
    borderTopRightRadius: RADIUS.input - 1,
    backgroundColor: colors.illustrationBackground,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
});
