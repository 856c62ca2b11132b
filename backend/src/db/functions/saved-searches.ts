import type { NewSavedSearch } from '@flatshare/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { getDb, inTransaction, onlyRow } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import {
  alertProgressTable,
  type SavedSearchRow,
  savedSearchTable,
} from '../schema/search.ts';

type OwnSearch = { id: string; userId: string };

function isOwn({ id, userId }: OwnSearch): ReturnType<typeof and> {
  return and(eq(savedSearchTable.id, id), eq(savedSearchTable.userId, userId));
}

export function dbGetSavedSearches(userId: string): Promise<SavedSearchRow[]> {
  return getDb()
    .select()
    .from(savedSearchTable)
    .where(eq(savedSearchTable.userId, userId))
    .orderBy(desc(savedSearchTable.createdAt), savedSearchTable.id);
}

/** Saving the same criteria again gives the search already saved. Undefined when the user has `most` others. */
export function dbSaveSearch({
  userId,
  search,
  most,
  now,
}: {
  userId: string;
  search: NewSavedSearch;
  most: number;
  now: Date;
}): Promise<SavedSearchRow | undefined> {
  return inTransaction(async () => {
    const db = getDb();
    const isTheirs = eq(savedSearchTable.userId, userId);
    await db
      .select({ id: profileTable.id })
      .from(profileTable)
      .where(eq(profileTable.id, userId))
      .for('no key update');
    const [same] = await db
      .select()
      .from(savedSearchTable)
      .where(and(isTheirs, eq(savedSearchTable.criteria, search.criteria)));
    if (same) return same;
    if ((await db.$count(savedSearchTable, isTheirs)) >= most) return undefined;
    return onlyRow(
      await db
        .insert(savedSearchTable)
        .values({ ...search, userId, createdAt: now, lastLookedAt: now })
        .returning(),
    );
  });
}

export async function dbUpdateSavedSearch({
  changes,
  ...own
}: OwnSearch & { changes: { notify?: boolean; lastLookedAt?: Date } }): Promise<
  SavedSearchRow | undefined
> {
  // The id is set to itself so that an empty edit is still a statement.
  const [row] = await getDb()
    .update(savedSearchTable)
    .set({ ...changes, id: own.id })
    .where(isOwn(own))
    .returning();
  return row;
}

export async function dbDeleteSavedSearch(own: OwnSearch): Promise<boolean> {
  const rows = await getDb()
    .delete(savedSearchTable)
    .where(isOwn(own))
    .returning({ id: savedSearchTable.id });
  return rows.length > 0;
}

export function dbGetSearchesToAlert({
  afterId,
  limit,
}: {
  afterId: string | undefined;
  limit: number;
}): Promise<SavedSearchRow[]> {
  return getDb()
    .select()
    .from(savedSearchTable)
    .where(
      and(
        eq(savedSearchTable.notify, true),
        afterId ? gt(savedSearchTable.id, afterId) : undefined,
      ),
    )
    .orderBy(savedSearchTable.id)
    .limit(limit);
}

export async function dbGetAlertProgress(): Promise<Date | undefined> {
  const [row] = await getDb().select().from(alertProgressTable);
  return row?.publishedUntil;
}

export async function dbFindOldestSavedSearchTime(): Promise<Date | undefined> {
  const [row] = await getDb()
    .select({ createdAt: savedSearchTable.createdAt })
    .from(savedSearchTable)
    .orderBy(savedSearchTable.createdAt)
    .limit(1);
  return row?.createdAt;
}

export async function dbSetAlertProgress(publishedUntil: Date): Promise<void> {
  await getDb()
    .insert(alertProgressTable)
    .values({ publishedUntil })
    .onConflictDoUpdate({
      target: alertProgressTable.isOnlyRow,
      set: { publishedUntil },
    });
}
