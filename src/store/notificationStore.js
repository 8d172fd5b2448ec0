import { createPersistedStore } from './createPersistedStore.js';
import { subscribeToSignOut } from './sessionStore.js';

const MAX_DISPLAYED_ID_COUNT = 200;

const INITIAL_STATE = { displayedIds: [], hasAskedPermission: false };

export const useNotificationStore = createPersistedStore('notifications', INITIAL_STATE);

/** Records `notificationId` as displayed, and returns whether it is new on this device. */
export function claimNotification(notificationId) {
  const { displayedIds } = useNotificationStore.getState();
  if (displayedIds.includes(notificationId)) return false;
  useNotificationStore.setState({
    displayedIds: [...displayedIds, notificationId].slice(-MAX_DISPLAYED_ID_COUNT),
  });
  return true;
}

subscribeToSignOut(() => useNotificationStore.setState(INITIAL_STATE));
