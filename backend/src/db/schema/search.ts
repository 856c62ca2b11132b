import type { Criteria } from '@flatshare/contract';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { profileReference } from './accounts.ts';
import { createdAtColumn, idColumn, instant } from './columns.ts';

/** One row, moved by the triggers of the `change_log` migration as each write to an ad commits. */
export const changeCounterTable = pgTable('change_counter', {
  value: bigint({ mode: 'number' }).notNull(),
});

/** The counter's value at each ad's latest change, deletion included. */
export const adChangeTable = pgTable(
  'ad_change',
  {
    adId: uuid().primaryKey(),
    changeNumber: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.changeNumber, table.adId)],
);

export const savedSearchTable = pgTable(
  'saved_search',
  {
    id: idColumn(),
    userId: profileReference(),
    placeLabel: text().notNull(),
    criteria: jsonb().$type<Criteria>().notNull(),
    notify: boolean().notNull(),
    lastLookedAt: createdAtColumn(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId)],
);
export type SavedSearchRow = typeof savedSearchTable.$inferSelect;

/** One row: ads published up to this time have been matched against the saved searches. */
export const alertProgressTable = pgTable('alert_progress', {
  isOnlyRow: boolean().primaryKey().default(true),
  publishedUntil: instant().notNull(),
});
