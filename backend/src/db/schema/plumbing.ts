import {
  bigserial,
  customType,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, instant } from './columns.ts';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const rateLimitTable = pgTable('rate_limit', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** socket.io's PostgreSQL adapter parks events here that are too large for NOTIFY. */
export const socketAttachmentTable = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createdAtColumn(),
  payload: bytes(),
});
