import type { PushService } from './push-service';

/** A browser raises no notifications, so each one appears in the app as a toast. */
export const pushService: PushService = {
  register: async () => true,
  show: async () => false,
  onReceive: () => () => undefined,
  dismissAll: async () => undefined,
};
