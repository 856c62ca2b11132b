import { idSchema } from '@flatshare/contract';
import { z } from 'zod';

/** What a notification opens. */
export const pushTargetSchema = z.object({
  kind: z.enum(['conversation', 'own_ad', 'saved_search']),
  id: idSchema,
});
export type PushTarget = z.infer<typeof pushTargetSchema>;

export type PushNotification = {
  title: string;
  body: string;
  target: PushTarget;
};

export type PushService = {
  /** Asks for permission if the system still allows it, and tells whether it is granted. */
  register(): Promise<boolean>;
  /** Replaces any earlier one with the same target. False if the system may not show it. */
  show(notification: PushNotification): Promise<boolean>;
  /** Calls back for each notification that is tapped, including one that launched the app. */
  onReceive(listener: (target: PushTarget) => void): () => void;
  dismissAll(): Promise<void>;
};
