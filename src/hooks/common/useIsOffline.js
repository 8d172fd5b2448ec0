import { selectIsOffline, useConnectivityStore } from '../../store/connectivityStore.js';

export function useIsOffline() {
  return useConnectivityStore(selectIsOffline);
}
