import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { setLinkedRideId, useRideLinkStore } from '../../store/rideLinkStore.js';
import { parseRideLink } from '../../utils/parseRideLink.js';
import { useServices } from '../common/useServices.js';

function storeRideLink(url) {
  const rideId = url && parseRideLink(url);
  if (rideId) setLinkedRideId(rideId);
}

/** Stores the ride of each link or tapped notification, whether or not a rider is signed in. */
export function useRideLinkListener() {
  const { localNotifications } = useServices();

  useEffect(() => {
    Linking.getInitialURL().then(storeRideLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storeRideLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => localNotifications.onOpenRide(setLinkedRideId), [localNotifications]);
}

/** Opens the stored ride. It is called from the tabs, which mount after sign-in and onboarding. */
export function useLinkedRideNavigation() {
  const navigation = useNavigation();
  const rideId = useRideLinkStore((state) => state.rideId);

  useEffect(() => {
    if (rideId === null) return;
    setLinkedRideId(null);
    navigation.navigate('RideDetail', { rideId });
  }, [navigation, rideId]);
}
