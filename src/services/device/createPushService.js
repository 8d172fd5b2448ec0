import { createListenerSet } from './createListenerSet.js';

/** The PushService has no vendor: its messages are the rider's unread notification documents. */
export function createPushService(api) {
  const listeners = createListenerSet();

  return {
    register: () => api.notifications.subscribeToUnread(listeners.emit),
    onMessage: listeners.subscribe,
  };
}
