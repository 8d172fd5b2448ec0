import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { storeRide } from './rideCache.js';

/** Returns `openRide(ride)`. Ride detail starts from that record, so it opens at once and offline. */
export function useOpenRide() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (ride) => {
    if (!ride.isPending) storeRide(queryClient, ride);
    navigation.navigate('RideDetail', { rideId: ride.id });
  };
}
