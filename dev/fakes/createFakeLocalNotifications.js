import { createListenerSet } from '../../src/services/device/createListenerSet.js';
import { createFakePermission } from './createFakePermission.js';

export function createFakeLocalNotifications(options) {
  const permission = createFakePermission(options);
  const openRideListeners = createListenerSet();

  const localNotifications = {
    displayed: [],
    reminders: [],
    permissionRequestCount: 0,
    requestPermission() {
      localNotifications.permissionRequestCount += 1;
      return permission.requestPermission();
    },
    /** As on a phone, a notification replaces an earlier one with the same id. */
    async display(notification) {
      const others = localNotifications.displayed.filter(({ id }) => id !== notification.id);
      localNotifications.displayed = [...others, notification];
    },
    async replaceReminders(reminders) {
      localNotifications.reminders = reminders.filter(({ at }) => at > Date.now());
    },
    async clearAll() {
      localNotifications.displayed = [];
      localNotifications.reminders = [];
    },
    onOpenRide: openRideListeners.subscribe,
    openRide: openRideListeners.emit,
  };
  return localNotifications;
}
