import Zap from 'lucide-react-native/icons/zap';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/layout.js';
import { TEXT_STYLES } from '../../constants/typography.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { MotorcycleTextField } from './MotorcycleTextField.js';

/** The typed displacement stays in the form while Electric hides it. */
const ELECTRIC_FIELD_PROPS = { value: '', placeholder: '—', readOnly: true, error: null };

export function EngineFields() {
  const { t } = useTranslation('garage');
  const { field: isElectric } = useController({ name: 'isElectric' });
  return (
    <View style={styles.row}>
      <MotorcycleTextField
        name="displacement"
        suffix="cc"
        inputMode="numeric"
        style={styles.displacement}
        {...(isElectric.value && ELECTRIC_FIELD_PROPS)}
      />
      <SwitchRow
        label={t('electric')}
        icon={Zap}
        value={isElectric.value}
        onChange={isElectric.onChange}
        style={styles.electric}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  displacement: { flex: 1 },
  electric: {
    flex: 1,
    minWidth: 164,
    minHeight: SIZES.input,
    gap: 6,
    marginTop: TEXT_STYLES.label.lineHeight + 6,
  },
});
