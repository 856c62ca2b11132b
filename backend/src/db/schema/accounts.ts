import {
  ageBandSchema,
  deletionReceiptSchema,
  occupationSchema,
  planSchema,
  roleSchema,
} from '@flatshare/contract';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAtColumn, enumOf, idColumn, instant } from './columns.ts';

export const ageBandEnum = enumOf('age_band', ageBandSchema);
export const occupationEnum = enumOf('occupation', occupationSchema);
export const roleEnum = enumOf('role_emphasis', roleSchema);
export const planEnum = enumOf('plan', planSchema);
export const deletionStatusEnum = enumOf(
  'deletion_status',
  deletionReceiptSchema.shape.status,
);

export const profileTable = pgTable(
  'profile',
  {
    id: idColumn(),
    /** The e-mail address. A deletion request clears it, so that signing in again starts a new account. */
    authSubject: text().unique(),
    /** Empty until onboarding. */
    displayName: text().notNull().default(''),
    photoKey: text(),
    about: text().notNull().default(''),
    ageBand: ageBandEnum(),
    occupation: occupationEnum(),
    smoker: boolean(),
    role: roleEnum().notNull().default('both'),
    plan: planEnum().notNull().default('free'),
    premiumUntil: instant(),
    notifyMessages: boolean().notNull().default(true),
    notifyStaleAds: boolean().notNull().default(true),
    notifySavedSearches: boolean().notNull().default(true),
    isSample: boolean().notNull().default(false),
    deletionRequestedAt: instant(),
    createdAt: createdAtColumn(),
  },
  (table) => [index().on(table.photoKey)],
);
export type ProfileRow = typeof profileTable.$inferSelect;

/** A row that goes when its person is erased. */
export function profileReference() {
  return uuid()
    .notNull()
    .references(() => profileTable.id, { onDelete: 'cascade' });
}

export const signInCodeTable = pgTable('sign_in_code', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

export const sessionTable = pgTable(
  'session',
  { id: idColumn(), userId: profileReference(), createdAt: createdAtColumn() },
  (table) => [index().on(table.userId)],
);

export const deletionRequestTable = pgTable('deletion_request', {
  id: idColumn(),
  userId: uuid()
    .unique()
    .references(() => profileTable.id, { onDelete: 'set null' }),
  status: deletionStatusEnum().notNull().default('requested'),
  createdAt: createdAtColumn(),
});

export const purchaseTable = pgTable(
  'purchase',
  {
    id: idColumn(),
    userId: profileReference(),
    productId: text().notNull(),
    storeTransactionId: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
