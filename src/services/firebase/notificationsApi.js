import { onAuthStateChanged } from 'firebase/auth';
import { collection, doc, limit, orderBy, query, serverTimestamp, where } from 'firebase/firestore';

const MAX_NOTIFICATION_COUNT = 50;

export function createNotificationsApi(client) {
  const getCollection = (profileId) =>
    collection(client.db, 'profiles', profileId, 'notifications');

  function subscribeToNewest(profileId, filters, onData, onError) {
    const newestQuery = query(
      getCollection(profileId),
      ...filters,
      orderBy('createdAt', 'desc'),
      limit(MAX_NOTIFICATION_COUNT),
    );
    return client.subscribeToRecords(newestQuery, onData, onError);
  }

  const subscribeToUnreadList = (profileId, onData, onError) =>
    subscribeToNewest(profileId, [where('readAt', '==', null)], onData, onError);

  return {
    subscribeToList: (profileId, onData, onError) =>
      subscribeToNewest(profileId, [], onData, onError),

    subscribeToUnreadList,

    /** Emits the signed-in rider's unread notifications, oldest first, whenever they change. */
    subscribeToUnread(onNotification) {
      const emitAll = (notifications) => [...notifications].reverse().forEach(onNotification);
      let unsubscribeFromList = null;
      const unsubscribeFromAuth = onAuthStateChanged(client.auth, (user) => {
        unsubscribeFromList?.();
        unsubscribeFromList = user && subscribeToUnreadList(user.uid, emitAll);
      });
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromList?.();
      };
    },

    markAsRead: (profileId, notificationIds) =>
      client.commitWrites((transaction) => {
        for (const notificationId of notificationIds) {
          transaction.update(doc(getCollection(profileId), notificationId), {
            readAt: serverTimestamp(),
          });
        }
      }),
  };
}
