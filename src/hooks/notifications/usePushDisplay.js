import { HOUR_MS } from '@rafaga/domain';
import { useEffect } from 'react';
import { claimNotification } from '../../store/notificationStore.js';
import { useServices } from '../common/useServices.js';
import { getNotificationText } from './getNotificationText.js';

/** A closed app receives its messages on the next launch, which can be days after the ride. */
function isOutdated({ createdAt, rideStartsAt }, now) {
  return rideStartsAt < now && createdAt < now - HOUR_MS;
}

/** Displays each current message of the PushService once on this device. */
export function usePushDisplay() {
  const { pushService, localNotifications, crashReporter } = useServices();

  useEffect(() => {
    const unsubscribe = pushService.onMessage((notification) => {
      const { id, rideId } = notification;
      if (isOutdated(notification, Date.now()) || !claimNotification(id)) return;
      localNotifications
        .display({ id, rideId, ...getNotificationText(notification) })
        .catch(crashReporter.recordError);
    });
    const unregister = pushService.register();
    return () => {
      unregister();
      unsubscribe();
    };
  }, [pushService, localNotifications, crashReporter]);
}
