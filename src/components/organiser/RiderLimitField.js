import { RIDE_BOUNDS } from '@rafaga/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRideField } from '../../hooks/organiser/useRideField.js';
import { IconButton } from '../common/IconButton.js';
import { RideTextField } from './RideTextField.js';

/** The limit is typed or stepped. It steps no lower than `participantCount`. */
export function RiderLimitField({ participantCount }) {
  const { t } = useTranslation('organiser');
  const { value, onChange, validate } = useRideField('riderLimit');
  const min = Math.max(RIDE_BOUNDS.riderLimit.min, participantCount);
  const { max } = RIDE_BOUNDS.riderLimit;
  const limit = Number(value) || 0;

  function stepLimit(step) {
    onChange(String(Math.min(max, Math.max(min, Math.round(limit) + step))));
    validate();
  }

  return (
    <RideTextField
      name="riderLimit"
      label={t('form.riderLimit')}
      hint={t('form.riderLimitHint')}
      icon={Users}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View style={styles.steppers}>
          <IconButton
            isPlain
            icon={Minus}
            color="primary"
            label={t('form.fewerRiders')}
            disabled={limit <= min}
            onPress={() => stepLimit(-1)}
          />
          <IconButton
            isPlain
            icon={Plus}
            color="primary"
            label={t('form.moreRiders')}
            disabled={limit >= max}
            onPress={() => stepLimit(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ steppers: { flexDirection: 'row', gap: 4, marginRight: -10 } });
