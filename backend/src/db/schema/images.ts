import { bigserial, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAtColumn } from './columns.ts';

/**
 * Images whose files may have no row to name them. One is listed before its files are written,
 * and again, by trigger, when a row lets go of it.
 */
export const looseImageTable = pgTable('loose_image', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  imageKey: text().notNull(),
  createdAt: createdAtColumn(),
});
