import type { NewSavedSearch } from '@flatshare/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { noticeTable } from '../schema/contact.ts';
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

export async function dbFindSameSearch({
  userId,
  criteria,
}: Pick<SavedSearchRow, 'userId' | 'criteria'>): Promise<
  SavedSearchRow | undefined
> {
  const [row] = await getDb()
    .select()
    .from(savedSearchTable)
    .where(
      and(
        eq(savedSearchTable.userId, userId),
        eq(savedSearchTable.criteria, criteria),
      ),
    );
  return row;
}

export async function dbCountSavedSearches(userId: string): Promise<number> {
  return getDb().$count(savedSearchTable, eq(savedSearchTable.userId, userId));
}

export async function dbInsertSavedSearch({
  now,
  ...search
}: NewSavedSearch & { userId: string; now: Date }): Promise<SavedSearchRow> {
  return onlyRow(
    await getDb()
      .insert(savedSearchTable)
      .values({ ...search, createdAt: now, lastLookedAt: now })
      .returning(),
  );
}

/** An alert that is still waiting for the app. */
export async function dbWithdrawSearchNotice({
  id,
  userId,
}: OwnSearch): Promise<void> {
  await getDb()
    .delete(noticeTable)
    .where(
      and(
        eq(noticeTable.userId, userId),
        eq(noticeTable.kind, 'saved_search_match'),
        eq(noticeTable.subjectId, id),
      ),
    );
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
