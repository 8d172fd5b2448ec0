import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useStartRide } from '../../hooks/ride-day/useStartRide.js';
import { Button } from '../common/Button.js';

export function StartRideButton({ ride, style }) {
  const { t } = useTranslation('rideDay');
  const { startRide, isStarting } = useStartRide(ride);
  return (
    <Button
      label={t('actions.start')}
      icon={Flag}
      isLoading={isStarting}
      onPress={startRide}
      style={style}
    />
  );
}
