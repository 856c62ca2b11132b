import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../locales';
import { type PushService, pushTargetSchema } from './push-service';

const CHANNEL_ID = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs one before it will prompt, and files a notification without one under "Miscellaneous". */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('messages.push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The local version: the app raises each notification itself, so only while it runs. */
export const pushService: PushService = {
  async register() {
    await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async show({ title, body, target }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    // Before Android 13 permission is there from the start, so nothing has registered.
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: `${target.kind}:${target.id}`,
      content: { title, body, data: target },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  onReceive(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const target = pushTargetSchema.safeParse(
        response.notification.request.content.data,
      ).data;
      if (target) listener(target);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
