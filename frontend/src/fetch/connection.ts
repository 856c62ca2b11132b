import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connection';
import { REQUEST_TIMEOUT_MS, toServerUrl } from './client';

/** Keeps the connection store, and the query cache's idea of it, up to date. */
export function watchConnection(): void {
  NetInfo.configure({
    reachabilityUrl: toServerUrl('/api/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // Null while a probe is under way: the last answer stands until then.
      if (isInternetReachable === null) return;
      useConnectionStore.setState({ isOffline: !isInternetReachable });
      setOnline(isInternetReachable);
    }),
  );

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void NetInfo.refresh();
  });
}
