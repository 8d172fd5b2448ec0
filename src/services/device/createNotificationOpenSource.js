import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createListenerSet } from './createListenerSet.js';

/**
 * Returns `onOpenRide(listener)`. A press can launch the app long before a listener exists, so
 * the last one is kept for the first listener.
 */
export function createNotificationOpenSource(onError) {
  const listeners = createListenerSet();
  let pendingRideId = null;

  function openNotification(notification) {
    const rideId = notification?.data?.rideId;
    if (!rideId) return;
    if (listeners.isEmpty()) pendingRideId = rideId;
    else listeners.emit(rideId);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) openNotification(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then((initial) => openNotification(initial?.notification), onError);
  }

  return function onOpenRide(listener) {
    const unsubscribe = listeners.subscribe(listener);
    if (pendingRideId) listener(pendingRideId);
    pendingRideId = null;
    return unsubscribe;
  };
}
