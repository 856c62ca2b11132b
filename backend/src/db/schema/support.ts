import {
  feedbackCategorySchema,
  reportReasonSchema,
} from '@flatshare/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { profileReference } from './accounts.ts';
import { adTable } from './ads.ts';
import { createdAtColumn, enumOf, idColumn } from './columns.ts';

export const feedbackCategoryEnum = enumOf(
  'feedback_category',
  feedbackCategorySchema,
);
export const reportReasonEnum = enumOf('report_reason', reportReasonSchema);

export const feedbackTable = pgTable(
  'feedback',
  {
    id: idColumn(),
    userId: profileReference(),
    category: feedbackCategoryEnum().notNull(),
    body: text().notNull(),
    screenshotKey: text(),
    appVersion: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.screenshotKey)],
);

export const reportTable = pgTable(
  'report',
  {
    id: idColumn(),
    /** Staff still see a report after the advertiser deletes the ad. */
    adId: uuid().references(() => adTable.id, { onDelete: 'set null' }),
    reporterId: profileReference(),
    reason: reportReasonEnum().notNull(),
    note: text().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.adId), index().on(table.reporterId)],
);
