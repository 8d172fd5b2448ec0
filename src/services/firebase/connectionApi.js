import {
  collection,
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  limit,
  query,
} from 'firebase/firestore';

export function createConnectionApi(client, reachabilityListeners) {
  let isProbing = false;

  /**
   * Restarts Firestore's streams, which skips the SDK's reconnection backoff. Both steps enter the
   * SDK's queue at once, because a read that came between them would fail as offline.
   */
  function reconnect() {
    return Promise.all([disableNetwork(client.db), enableNetwork(client.db)]);
  }

  return {
    reconnect,

    /** Calls `listener(isReachable)` with the outcome of every request. */
    subscribeToReachability(listener) {
      reachabilityListeners.add(listener);
      return () => reachabilityListeners.delete(listener);
    },

    /**
     * Makes one small request, whose outcome reaches the reachability listeners. A count bypasses
     * the streams, where reads fail until the backoff ends, so a success first restarts them.
     */
    async probeServer(profileId) {
      if (isProbing) return;
      isProbing = true;
      const availability = collection(client.db, 'profiles', profileId, 'availability');
      const request = getCountFromServer(query(availability, limit(1))).then(reconnect);
      await Promise.allSettled([client.awaitResponse(request)]);
      isProbing = false;
    },
  };
}
