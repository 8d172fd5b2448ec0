import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  isDeviceOffline: false,
  isServerReachable: true,
}));

export function selectIsOffline({ isDeviceOffline, isServerReachable }) {
  return isDeviceOffline || !isServerReachable;
}
