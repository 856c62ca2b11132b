import { z } from 'zod';
import { adStatusSchema } from './ad-status.ts';
import {
  type ApiErrorBody,
  cursorSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './common.ts';
import type { Notice } from './notices.ts';
import { publicProfileSchema } from './profile.ts';
import { numberParam } from './query-string.ts';

export const BLOCKED_MESSAGE = "You can't message this user.";
export const MAX_NEW_CONVERSATIONS_PER_DAY = 30;

export const messageBodySchema = textSchema({ min: 1, max: 2000 });

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  /** Counts up from 1 within the conversation, so that a gap shows. */
  position: z.int(),
  clientId: idSchema.nullable(),
  senderId: idSchema,
  body: z.string(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const outgoingMessageSchema = z.object({
  conversationId: idSchema,
  body: messageBodySchema,
  /** Chosen by the client, so that a retry makes one message. */
  clientId: idSchema.optional(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const newConversationSchema = outgoingMessageSchema
  .omit({ conversationId: true })
  .extend({
    adId: idSchema,
    /** Set when the ad's owner answers a room wanted. */
    roomWantedId: idSchema.optional(),
  });
export type NewConversation = z.infer<typeof newConversationSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  /** Null once the ad is removed or deleted. */
  ad: z
    .object({
      id: idSchema,
      title: z.string(),
      status: adStatusSchema,
      thumbnailUrl: z.string().nullable(),
    })
    .nullable(),
  /** Null once that person has asked for deletion. */
  otherPerson: publicProfileSchema.nullable(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema,
  unreadCount: z.int(),
  /** Where both have blocked, each sees their own id. */
  blockedBy: idSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const inboxQuerySchema = z.object({ cursor: cursorSchema.optional() });
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = z.object({
  conversations: z.array(conversationSchema),
  unreadTotal: z.int(),
  nextCursor: z.string().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

const positionParam = numberParam(z.int().min(0).max(1e9));

/** With neither bound, the latest messages. */
export const messagesQuerySchema = z.object({
  after: positionParam.optional(),
  before: positionParam.optional(),
});
export type MessagesQuery = z.infer<typeof messagesQuerySchema>;

/** Oldest first. `hasMore` is about the direction that was asked for. */
export const messagesPageSchema = z.object({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
});
export type MessagesPage = z.infer<typeof messagesPageSchema>;

export const readMarkerSchema = z.object({ position: positionParam });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const blockChangeSchema = z.object({ blocked: z.boolean() });
export type BlockChange = z.infer<typeof blockChangeSchema>;

export type SendResult = { message: Message } | { error: ApiErrorBody };

export type ClientEvents = {
  'message.send': (
    message: OutgoingMessage,
    acknowledge: (result: SendResult) => void,
  ) => void;
};

export type ServerEvents = {
  'message.new': (message: Message) => void;
  /** `blockedBy` is null once no block is left. */
  'conversation.blocked': (change: {
    conversationId: string;
    blockedBy: string | null;
  }) => void;
  'notice.new': (notice: Notice) => void;
};
