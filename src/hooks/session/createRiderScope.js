import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';
import { selectIsOffline, useConnectivityStore } from '../../store/connectivityStore.js';
import { createActionQueue } from '../../store/createActionQueue.js';
import { createPersistOptions, createQueryClient } from '../../store/queryCache.js';
import { createRiderStorage, STORAGE_KEYS } from '../../store/riderStorage.js';
import { ACTION_HANDLERS } from '../actions/actionHandlers.js';

/** Runs `actionQueue` while the device has a network, and retries at once when the server is back. */
function followConnectivity(actionQueue) {
  function updateQueue(state, previousState) {
    if (state.isDeviceOffline) actionQueue.pause();
    else if (!previousState || previousState.isDeviceOffline || !selectIsOffline(state))
      actionQueue.resume();
  }
  updateQueue(useConnectivityStore.getState());
  return useConnectivityStore.subscribe(updateQueue);
}

/** Creates the query cache and action queue of `profileId`, which is null when signed out. */
export function createRiderScope(services, profileId) {
  const recordError = (error) => services.crashReporter.recordError(error);
  const recordUnexpectedError = (error) => {
    if (!error.reason || error.reason === 'server-error') recordError(error);
  };

  const storage = createRiderStorage(profileId);
  const queryClient = createQueryClient(recordUnexpectedError);
  const persistOptions = {
    queryClient,
    ...createPersistOptions({ storage, storageKey: STORAGE_KEYS.cache }),
  };

  const context = {
    services,
    queryClient,
    profileId,
    enqueueAction: (action) => actionQueue.enqueue(action),
  };
  const actionQueue = createActionQueue({
    storage,
    storageKey: STORAGE_KEYS.actions,
    createId: randomUUID,
    sendAction: (action) => ACTION_HANDLERS[action.type].send(context, action),
    onConfirmed: (action, result) =>
      ACTION_HANDLERS[action.type].onConfirmed(context, action, result),
    onRefused: (action, error) => ACTION_HANDLERS[action.type].onRefused(context, action, error),
    onError: recordError,
  });

  return {
    profileId,
    queryClient,
    actionQueue,

    async restore() {
      // The library discards an unreadable cache and then rethrows.
      await Promise.all([
        persistQueryClientRestore(persistOptions).catch(recordError),
        actionQueue.restore(),
      ]);
      await queryClient.invalidateQueries();
    },

    /** Starts saving the cache and sending actions. Returns the function that stops both. */
    start() {
      const stopPersisting = persistQueryClientSubscribe(persistOptions);
      const stopFollowing = followConnectivity(actionQueue);
      return () => {
        stopPersisting();
        stopFollowing();
        actionQueue.stop();
      };
    },
  };
}
