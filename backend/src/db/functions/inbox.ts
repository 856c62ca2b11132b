import type { AdStatus } from '@flatshare/contract';
import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getDb, onlyRow } from '../index.ts';
import { isListedAfter, type ListPosition } from '../list-position.ts';
import { type ProfileRow, profileTable } from '../schema/accounts.ts';
import { adPhotoTable, adTable } from '../schema/ads.ts';
import {
  type ConversationRow,
  conversationTable,
  type MessageRow,
  messageTable,
} from '../schema/contact.ts';
import {
  hasParticipant,
  isOtherPerson,
  isOwnConversation,
  type OwnConversation,
} from './conversations.ts';
import { isUnreadBy } from './messages.ts';

export type InboxRow = {
  conversation: ConversationRow;
  ad: { id: string; title: string | null; status: AdStatus } | null;
  coverKey: string | null;
  otherPerson: ProfileRow | null;
  lastMessage: MessageRow | null;
  unreadCount: number;
};

const lastMessageTable = alias(messageTable, 'last_message');

function selectInboxRows(userId: string) {
  const db = getDb();
  const isInConversation = eq(
    messageTable.conversationId,
    conversationTable.id,
  );
  // Not the conversation's own counter: erasure can take the latest messages.
  const lastPosition = sql`(select max(${messageTable.position}) from ${messageTable} where ${isInConversation})`;
  return db
    .select({
      conversation: conversationTable,
      ad: { id: adTable.id, title: adTable.title, status: adTable.status },
      coverKey: adPhotoTable.imageKey,
      otherPerson: profileTable,
      lastMessage: lastMessageTable,
      unreadCount: db.$count(
        messageTable,
        and(isInConversation, isUnreadBy(userId)),
      ),
    })
    .from(conversationTable)
    .leftJoin(
      adTable,
      and(
        eq(adTable.id, conversationTable.adId),
        ne(adTable.status, 'removed'),
      ),
    )
    .leftJoin(
      adPhotoTable,
      and(eq(adPhotoTable.adId, adTable.id), eq(adPhotoTable.position, 0)),
    )
    .leftJoin(profileTable, isOtherPerson(userId))
    .leftJoin(
      lastMessageTable,
      and(
        eq(lastMessageTable.conversationId, conversationTable.id),
        eq(lastMessageTable.position, lastPosition),
      ),
    );
}

export async function dbFindInboxRow(
  own: OwnConversation,
): Promise<InboxRow | undefined> {
  const [row] = await selectInboxRows(own.userId).where(isOwnConversation(own));
  return row;
}

export function dbGetInboxRows({
  userId,
  after,
  limit,
}: {
  userId: string;
  after: ListPosition | undefined;
  limit: number;
}): Promise<InboxRow[]> {
  const { lastMessageAt: time, id } = conversationTable;
  return selectInboxRows(userId)
    .where(and(hasParticipant(userId), isListedAfter({ time, id, after })))
    .orderBy(desc(time), desc(id))
    .limit(limit);
}

export async function dbCountUnread(userId: string): Promise<number> {
  return onlyRow(
    await getDb()
      .select({ unread: count() })
      .from(conversationTable)
      .innerJoin(
        messageTable,
        eq(messageTable.conversationId, conversationTable.id),
      )
      .where(and(hasParticipant(userId), isUnreadBy(userId))),
  ).unread;
}
