import type { MessagesQuery } from '@flatshare/contract';
import {
  and,
  asc,
  desc,
  eq,
  gt,
  isNull,
  lt,
  lte,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import {
  conversationTable,
  type MessageRow,
  messageTable,
} from '../schema/contact.ts';
import type { OwnConversation } from './conversations.ts';

export function isUnreadBy(userId: string): SQL | undefined {
  return and(isNull(messageTable.readAt), ne(messageTable.senderId, userId));
}

export async function dbFindSentMessage({
  senderId,
  clientId,
}: {
  senderId: string;
  clientId: string;
}): Promise<MessageRow | undefined> {
  const [message] = await getDb()
    .select()
    .from(messageTable)
    .where(
      and(
        eq(messageTable.senderId, senderId),
        eq(messageTable.clientId, clientId),
      ),
    );
  return message;
}

/** Gives nothing if the sender has used the client id before; the caller must then roll back. */
export async function dbAppendMessage(message: {
  conversationId: string;
  senderId: string;
  clientId?: string;
  body: string;
  sentAt: Date;
}): Promise<MessageRow | undefined> {
  const { position } = onlyRow(
    await getDb()
      .update(conversationTable)
      .set({
        lastPosition: sql`${conversationTable.lastPosition} + 1`,
        lastMessageAt: message.sentAt,
      })
      .where(eq(conversationTable.id, message.conversationId))
      .returning({ position: conversationTable.lastPosition }),
  );
  const [stored] = await getDb()
    .insert(messageTable)
    .values({ ...message, position })
    .onConflictDoNothing({
      target: [messageTable.senderId, messageTable.clientId],
    })
    .returning();
  return stored;
}

/** Nearest to the bound first: forwards from `after`, otherwise backwards. */
export function dbGetMessages({
  conversationId,
  after,
  before,
  limit,
}: MessagesQuery & { conversationId: string; limit: number }): Promise<
  MessageRow[]
> {
  const { position } = messageTable;
  return getDb()
    .select()
    .from(messageTable)
    .where(
      and(
        eq(messageTable.conversationId, conversationId),
        after === undefined ? undefined : gt(position, after),
        before === undefined ? undefined : lt(position, before),
      ),
    )
    .orderBy(after === undefined ? desc(position) : asc(position))
    .limit(limit);
}

export async function dbMarkMessagesRead({
  conversationId,
  userId,
  position,
  now,
}: OwnConversation & { position: number; now: Date }): Promise<void> {
  await getDb()
    .update(messageTable)
    .set({ readAt: now })
    .where(
      and(
        eq(messageTable.conversationId, conversationId),
        lte(messageTable.position, position),
        isUnreadBy(userId),
      ),
    );
}
