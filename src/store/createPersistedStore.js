import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * Creates a zustand store that is saved under `rafaga:<name>`. `isRestored` becomes true once the
 * stored value has been read; an unreadable value leaves `initialState`.
 */
export function createPersistedStore(name, initialState) {
  const useStore = create(
    persist(() => ({ ...initialState, isRestored: false }), {
      name: `rafaga:${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ isRestored, ...state }) => state,
      onRehydrateStorage: () => () => useStore.setState({ isRestored: true }),
    }),
  );
  return useStore;
}
