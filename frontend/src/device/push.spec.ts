import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { buildId } from '../testing/account-builders';
import { pushService } from './push';

const system = jest.mocked(Notifications);
const target = { kind: 'conversation', id: buildId(1) } as const;
const notification = { title: 'Priya', body: 'Hello', target };

function setPermission(permission: {
  granted: boolean;
  canAskAgain: boolean;
}): void {
  system.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

function buildTap(data: object): Notifications.NotificationResponse {
  return {
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse;
}

beforeEach(() => jest.clearAllMocks());

it('asks for permission, after making the channel that Android needs', async () => {
  setPermission({ granted: false, canAskAgain: true });
  expect(await pushService.register()).toBe(true);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('neither asks again nor shows anything after a final denial', async () => {
  setPermission({ granted: false, canAskAgain: false });
  expect(await pushService.register()).toBe(false);
  expect(await pushService.show(notification)).toBe(false);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('shows a notification at once, one for each target', async () => {
  setPermission({ granted: true, canAskAgain: true });
  expect(await pushService.show(notification)).toBe(true);
  expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: `conversation:${target.id}`,
    content: { title: 'Priya', body: 'Hello', data: target },
    trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
  });
});

it('reports the tap that launched the app, then later ones, and ignores strangers', () => {
  system.getLastNotificationResponse.mockReturnValueOnce(buildTap(target));
  const listener = jest.fn();
  pushService.onReceive(listener);
  const tap = system.addNotificationResponseReceivedListener.mock.calls[0]?.[0];
  tap?.(buildTap({ kind: 'own_ad', id: buildId(2) }));
  tap?.(buildTap({ url: 'elsewhere' }));
  expect(listener.mock.calls).toEqual([
    [target],
    [{ kind: 'own_ad', id: buildId(2) }],
  ]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
