import { collection, disableNetwork, enableNetwork, limit, query } from 'firebase/firestore';

export function createConnectionApi(client, reachabilityListeners) {
  return {
    /** Calls `listener(isReachable)` with the outcome of every request. */
    subscribeToReachability(listener) {
      reachabilityListeners.add(listener);
      return () => reachabilityListeners.delete(listener);
    },

    /** Restarts Firestore's streams, which skips the SDK's reconnection backoff. */
    async reconnect() {
      await disableNetwork(client.db);
      await enableNetwork(client.db);
    },

    /** Makes one small read, whose outcome reaches the reachability listeners. */
    async probeServer(profileId) {
      await Promise.allSettled([
        client.countRecords(
          query(collection(client.db, 'profiles', profileId, 'availability'), limit(1)),
        ),
      ]);
    },
  };
}
