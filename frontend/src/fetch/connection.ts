import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connection';
import { REQUEST_TIMEOUT_MS, toServerUrl } from './client';

function setIsOnline(isOnline: boolean): void {
  useConnectionStore.setState({ isOffline: !isOnline });
  onlineManager.setOnline(isOnline);
}

/** Keeps the connection store, and the query cache's idea of it, up to date. */
export function watchConnection(): void {
  // The browser's own online event knows nothing of our server.
  onlineManager.setEventListener(() => undefined);

  NetInfo.configure({
    reachabilityUrl: toServerUrl('/api/health'),
    reachabilityMethod: 'GET',
    // Android reports "reachable" for any working network, so only an answer
    // from our own server counts as being online.
    reachabilityTest: async ({ ok }) => {
      setIsOnline(ok);
      return ok;
    },
    reachabilityShortTimeout: 3000,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) setIsOnline(false);
  });

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void NetInfo.refresh();
  });
}
