import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useConnectionStore } from '../stores/connection';
import { watchConnection } from './connection';

watchConnection();
const settings = jest.mocked(NetInfo.configure).mock.calls[0]?.[0];
const listener = jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0];

function report(isInternetReachable: boolean | null): void {
  listener?.({ isInternetReachable } as NetInfoState);
}

it('probes our own server', () => {
  expect(settings?.reachabilityUrl).toBe('http://localhost:3000/api/health');
});

it('comes back online only when our server answers, whatever the phone says', async () => {
  report(false);
  report(null);
  report(true);
  await settings?.reachabilityTest?.({ ok: false } as Response);
  expect(useConnectionStore.getState().isOffline).toBe(true);
  expect(onlineManager.isOnline()).toBe(false);

  await settings?.reachabilityTest?.({ ok: true } as Response);
  expect(useConnectionStore.getState().isOffline).toBe(false);
  expect(onlineManager.isOnline()).toBe(true);
});
