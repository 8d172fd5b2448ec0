import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSessionStore } from './sessionStore.js';

export const STORAGE_KEYS = { cache: 'cache', actions: 'actions' };

const getKeyPrefix = (profileId) => `rafaga:rider:${profileId}:`;

/** Returns one rider's part of AsyncStorage. A write that arrives after their sign-out is dropped. */
export function createRiderStorage(profileId) {
  const keyPrefix = getKeyPrefix(profileId);
  return {
    getItem: (key) => AsyncStorage.getItem(keyPrefix + key),
    removeItem: (key) => AsyncStorage.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (useSessionStore.getState().profileId !== profileId) return;
      await AsyncStorage.setItem(keyPrefix + key, value);
    },
  };
}

export async function clearRiderStorage(profileId) {
  const keys = await AsyncStorage.getAllKeys();
  const riderKeys = keys.filter((key) => key.startsWith(getKeyPrefix(profileId)));
  await Promise.all(riderKeys.map((key) => AsyncStorage.removeItem(key)));
}

/** Removes the cached reads and keeps the unsent actions. */
export function clearRiderCache(profileId) {
  return createRiderStorage(profileId).removeItem(STORAGE_KEYS.cache);
}
