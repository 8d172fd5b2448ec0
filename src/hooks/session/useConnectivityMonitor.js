import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { selectIsOffline, useConnectivityStore } from '../../store/connectivityStore.js';
import { useServices } from '../common/useServices.js';

const PROBE_INTERVAL_MS = 5000;

// By default NetInfo polls a Google URL on iOS. The app's own requests already show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

function setServerReachable(isServerReachable) {
  if (isServerReachable === useConnectivityStore.getState().isServerReachable) return;
  useConnectivityStore.setState({ isServerReachable });
}

function handleNetworkState(api, { isConnected }) {
  // `null` means unknown.
  const isDeviceOffline = isConnected === false;
  if (isDeviceOffline === useConnectivityStore.getState().isDeviceOffline) return;
  if (!isDeviceOffline) api.connection.reconnect();
  useConnectivityStore.setState({ isDeviceOffline, isServerReachable: true });
}

function handleAppState(appState) {
  const isActive = appState === 'active';
  focusManager.setFocused(isActive);
  // iOS sends no network event to a suspended app.
  if (isActive) NetInfo.refresh();
}

/** Keeps the connectivity store current from NetInfo and request outcomes, and refetches on return. */
export function useConnectivityMonitor(profileId) {
  const { api } = useServices();
  const isOffline = useConnectivityStore(selectIsOffline);
  const isDeviceOffline = useConnectivityStore((state) => state.isDeviceOffline);

  useEffect(() => NetInfo.addEventListener((state) => handleNetworkState(api, state)), [api]);
  useEffect(() => api.connection.subscribeToReachability(setServerReachable), [api]);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, []);

  // After a failed request on a connected device, no event announces that the server is back.
  useEffect(() => {
    if (!isOffline || isDeviceOffline || profileId === null) return undefined;
    const intervalId = setInterval(() => api.connection.probeServer(profileId), PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [api, profileId, isOffline, isDeviceOffline]);
}
