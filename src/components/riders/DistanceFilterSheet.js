import { RIDER_RADIUS_OPTIONS_KM } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/layout.js';
import { Chip } from '../common/Chip.js';
import { Field } from '../common/Field.js';
import { OriginSheet } from '../rides/OriginSheet.js';

/** Chooses the origin, which Rides shares, and the radius. A null `value` is all of Spain. */
export function DistanceFilterSheet({ value, isOpen, onChange, onClose }) {
  const { t } = useTranslation('riders');
  return (
    <OriginSheet isOpen={isOpen} onClose={onClose}>
      <Field label={t('filters.distance')}>
        <View role="radiogroup" aria-label={t('filters.distance')} style={styles.options}>
          {[...RIDER_RADIUS_OPTIONS_KM, null].map((radiusKm) => (
            <Chip
              key={radiusKm}
              role="radio"
              label={radiusKm ? `${radiusKm} km` : t('filters.anyDistance')}
              isSelected={radiusKm === value}
              onPress={() => onChange(radiusKm)}
              style={styles.option}
            />
          ))}
        </View>
      </Field>
    </OriginSheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  option: { flexBasis: '30%', flexGrow: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
