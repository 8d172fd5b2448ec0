import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { useRideDayActions } from '../../hooks/ride-day/useRideDayActions.js';
import { Button } from '../common/Button.js';
import { StartRideButton } from './StartRideButton.js';

export function RideDayActions({ ride, participation }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const { canStart, canShowCode, canCheckIn, canRetryCheckIn, retryCheckIn } = useRideDayActions(
    ride,
    participation,
  );

  const hasPrimaryAction = canStart || canCheckIn || canRetryCheckIn;
  if (!hasPrimaryAction && !canShowCode) return null;

  return (
    <View style={styles.row}>
      {canShowCode && (
        <Button
          label={t('actions.showCode')}
          icon={QrCode}
          variant={ride.status === 'started' && !hasPrimaryAction ? 'primary' : 'tonal'}
          onPress={() => navigation.navigate('CheckInCode', { rideId: ride.id })}
          style={styles.button}
        />
      )}
      {canStart && <StartRideButton ride={ride} style={styles.button} />}
      {canCheckIn && (
        <Button
          label={t('actions.checkIn')}
          icon={MapPinCheck}
          onPress={() => navigation.navigate('CheckIn', { rideId: ride.id })}
          style={styles.button}
        />
      )}
      {canRetryCheckIn && (
        <Button
          label={t('actions.retryCheckIn')}
          icon={RotateCw}
          onPress={retryCheckIn}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
