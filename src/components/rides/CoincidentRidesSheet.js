import { compareRides } from '@rafaga/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenRide } from '../../hooks/rides/useOpenRide.js';
import { Sheet } from '../common/Sheet.js';
import { RideRow } from './RideRow.js';

/** Lists the `rides` of a cluster that no zoom level separates. */
export function CoincidentRidesSheet({ rides, isOpen, onClose }) {
  const { t } = useTranslation('rides');
  const openRide = useOpenRide();

  function selectRide(ride) {
    onClose();
    openRide(ride);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('map.coincidentRides', { count: rides.length })}
    >
      <View>
        {[...rides].sort(compareRides).map((ride) => (
          <RideRow key={ride.id} ride={ride} onPress={() => selectRide(ride)} />
        ))}
      </View>
    </Sheet>
  );
}
