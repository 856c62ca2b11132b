import type { KeptMark } from '@flatshare/contract';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { getDb, inTransaction } from '../index.ts';
import { isListedAfter, type ListPosition } from '../list-position.ts';
import { adMarkTable, adTable } from '../schema/ads.ts';
import { IS_PUBLIC_AD } from './ad-cards.ts';

type MarkKey = { userId: string; adId: string };
export type MarkRow = typeof adMarkTable.$inferSelect;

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
      setWhere: sql`${adMarkTable.mark} is distinct from ${values.mark}`,
    });
}

/** Keeps a note, so that a stray tap on the heart loses nothing. */
export function dbClearMark(key: MarkKey): Promise<void> {
  return inTransaction(async () => {
    await getDb().update(adMarkTable).set({ mark: null }).where(isMark(key));
    await getDb()
      .delete(adMarkTable)
      .where(and(isMark(key), eq(adMarkTable.note, '')));
  });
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
}): Promise<{ adId: string; mark: KeptMark }[]> {
  return getDb()
    .select({
      adId: adMarkTable.adId,
      mark: sql<KeptMark>`${adMarkTable.mark}`,
    })
    .from(adMarkTable)
    .where(and(eq(adMarkTable.userId, userId), isNotNull(adMarkTable.mark)))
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
  after: ListPosition | undefined;
  limit: number;
}): Promise<MarkRow[]> {
  return getDb()
    .select()
    .from(adMarkTable)
    .where(
      and(
        eq(adMarkTable.userId, userId),
        eq(adMarkTable.mark, mark),
        isListedAfter({
          time: adMarkTable.createdAt,
          id: adMarkTable.adId,
          after,
        }),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}
