import { useEffect } from 'react';
import { claimNotification } from '../../store/notificationStore.js';
import { useServices } from '../common/useServices.js';
import { getNotificationText } from './getNotificationText.js';

/** Displays each message of the PushService once on this device. */
export function usePushDisplay() {
  const { pushService, localNotifications, crashReporter } = useServices();

  useEffect(() => {
    const unsubscribe = pushService.onMessage((notification) => {
      const { id, rideId } = notification;
      if (!claimNotification(id)) return;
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
