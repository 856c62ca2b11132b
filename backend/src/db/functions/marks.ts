import type { KeptMark } from '@flatshare/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { adMarkTable, adTable } from '../schema/ads.ts';
import { IS_PUBLIC_AD } from './ad-cards.ts';

type MarkKey = { userId: string; adId: string };
export type MarkRow = typeof adMarkTable.$inferSelect;
export type MarkPosition = Pick<MarkRow, 'createdAt' | 'adId'>;

const NEWEST_FIRST = [desc(adMarkTable.createdAt), desc(adMarkTable.adId)];

function isMark({ userId, adId }: MarkKey) {
  return and(eq(adMarkTable.userId, userId), eq(adMarkTable.adId, adId));
}

/** How many other ads the user has marked this way, or undefined if they cannot see this one. */
export async function dbCountMarksBeside({
  userId,
  adId,
  mark,
}: MarkKey & { mark: KeptMark }): Promise<number | undefined> {
  const [row] = await getDb()
    .select({
      count: sql<number>`(select count(*)::int from ad_mark where ad_mark.user_id = ${userId} and ad_mark.mark = ${mark} and ad_mark.ad_id <> ${adId})`,
    })
    .from(adTable)
    .where(and(eq(adTable.id, adId), IS_PUBLIC_AD));
  return row?.count;
}

/** Keeps the note, so that undoing a hide loses nothing. */
export async function dbSetMark({
  now,
  ...values
}: MarkKey & { mark: KeptMark; now: Date }): Promise<void> {
  await getDb()
    .insert(adMarkTable)
    .values({ ...values, createdAt: now })
    .onConflictDoUpdate({
      target: [adMarkTable.userId, adMarkTable.adId],
      set: { mark: values.mark, createdAt: now },
      setWhere: ne(adMarkTable.mark, values.mark),
    });
}

export async function dbClearMark(key: MarkKey): Promise<void> {
  await getDb().delete(adMarkTable).where(isMark(key));
}

/** Returns false if the user has not saved the ad. */
export async function dbSetSavedAdNote({
  note,
  ...key
}: MarkKey & { note: string }): Promise<boolean> {
  const updated = await getDb()
    .update(adMarkTable)
    .set({ note })
    .where(and(isMark(key), eq(adMarkTable.mark, 'saved')))
    .returning({ adId: adMarkTable.adId });
  return updated.length > 0;
}

export async function dbListMarkedIds({
  userId,
}: {
  userId: string;
}): Promise<Pick<MarkRow, 'adId' | 'mark'>[]> {
  return getDb()
    .select({ adId: adMarkTable.adId, mark: adMarkTable.mark })
    .from(adMarkTable)
    .where(eq(adMarkTable.userId, userId))
    .orderBy(...NEWEST_FIRST);
}

export async function dbListMarks({
  userId,
  mark,
  after,
  limit,
}: {
  userId: string;
  mark: KeptMark;
  after?: MarkPosition;
  limit: number;
}): Promise<MarkRow[]> {
  return getDb()
    .select()
    .from(adMarkTable)
    .where(
      and(
        eq(adMarkTable.userId, userId),
        eq(adMarkTable.mark, mark),
        after &&
          sql`(${adMarkTable.createdAt}, ${adMarkTable.adId}) < (${after.createdAt.toISOString()}::timestamptz, ${after.adId}::uuid)`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
