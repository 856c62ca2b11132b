import {
  type Bbox,
  noticeKindSchema,
  type SearchArea,
} from '@flatshare/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { profileReference, profileTable } from './accounts.ts';
import { adTable } from './ads.ts';
import {
  calendarDate,
  createdAtColumn,
  enumOf,
  idColumn,
  instant,
} from './columns.ts';

export const noticeKindEnum = enumOf('notice_kind', noticeKindSchema);

/** A conversation outlives its ad and either person. */
function participant() {
  return uuid().references(() => profileTable.id, { onDelete: 'set null' });
}

export const conversationTable = pgTable(
  'conversation',
  {
    id: idColumn(),
    adId: uuid().references(() => adTable.id, { onDelete: 'set null' }),
    seekerId: participant(),
    advertiserId: participant(),
    startedBy: participant(),
    blockedBy: participant(),
    /** The person whom `blockedBy` blocked has blocked them in turn. */
    isBlockMutual: boolean().notNull().default(false),
    lastPosition: integer().notNull().default(0),
    lastMessageAt: createdAtColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    unique().on(table.adId, table.seekerId),
    index().on(table.seekerId, table.lastMessageAt),
    index().on(table.advertiserId, table.lastMessageAt),
    index().on(table.startedBy, table.createdAt),
    index()
      .on(table.blockedBy)
      .where(sql`${table.blockedBy} is not null`),
  ],
);
export type ConversationRow = typeof conversationTable.$inferSelect;

export const messageTable = pgTable(
  'message',
  {
    id: idColumn(),
    conversationId: uuid()
      .notNull()
      .references(() => conversationTable.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    senderId: profileReference(),
    clientId: uuid(),
    body: text().notNull(),
    sentAt: createdAtColumn(),
    readAt: instant(),
  },
  (table) => [
    unique().on(table.conversationId, table.position),
    unique().on(table.senderId, table.clientId),
    index('message_unread_index')
      .on(table.conversationId)
      .where(sql`${table.readAt} is null`),
  ],
);
export type MessageRow = typeof messageTable.$inferSelect;

export const roomWantedTable = pgTable(
  'room_wanted',
  {
    id: idColumn(),
    userId: profileReference().unique(),
    areas: jsonb().$type<SearchArea[]>().notNull(),
    /** Each area's box, widened by its radius. */
    reach: jsonb().$type<Bbox[]>().notNull(),
    budgetPcm: integer().notNull(),
    moveIn: calendarDate().notNull(),
    stayMonths: smallint(),
    text: text().notNull(),
    updatedAt: createdAtColumn(),
  },
  (table) => [index().on(table.updatedAt, table.id)],
);
export type RoomWantedRow = typeof roomWantedTable.$inferSelect;

export const noticeTable = pgTable(
  'notice',
  {
    id: idColumn(),
    userId: profileReference(),
    kind: noticeKindEnum().notNull(),
    subjectId: uuid().notNull(),
    subjectLabel: text().notNull(),
    count: integer().notNull().default(1),
    createdAt: createdAtColumn(),
  },
  (table) => [unique().on(table.userId, table.kind, table.subjectId)],
);
