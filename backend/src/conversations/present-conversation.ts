import type { Conversation, Message } from '@flatshare/contract';
import type { InboxRow } from '../db/functions/inbox.ts';
import type { ConversationRow, MessageRow } from '../db/schema/contact.ts';
import { thumbnailUrl } from '../photos/image-urls.ts';
import { toPublicProfile } from '../profiles/public-profile.ts';

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    position: row.position,
    clientId: row.clientId,
    senderId: row.senderId,
    body: row.body,
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

/** Where both have blocked, each is shown their own block, which is the one that they can lift. */
export function toBlocker({
  conversation,
  viewerId,
}: {
  conversation: ConversationRow;
  viewerId: string;
}): string | null {
  return conversation.isBlockMutual ? viewerId : conversation.blockedBy;
}

export function toConversation({
  row: { conversation, ad, coverKey, otherPerson, lastMessage, unreadCount },
  viewerId,
}: {
  row: InboxRow;
  viewerId: string;
}): Conversation {
  return {
    id: conversation.id,
    ad: ad && {
      id: ad.id,
      title: ad.title ?? '',
      status: ad.status,
      thumbnailUrl: coverKey && thumbnailUrl(coverKey),
    },
    otherPerson: otherPerson && toPublicProfile(otherPerson),
    lastMessage: lastMessage && toMessage(lastMessage),
    lastMessageAt: conversation.lastMessageAt.toISOString(),
    unreadCount,
    blockedBy: toBlocker({ conversation, viewerId }),
  };
}
