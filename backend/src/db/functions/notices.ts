import type { NoticeKind } from '@flatshare/contract';
import { and, asc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import { noticeTable } from '../schema/contact.ts';

export type NoticeRow = typeof noticeTable.$inferSelect;
export type NewNotice = {
  userId: string;
  kind: NoticeKind;
  subjectId: string;
  subjectLabel: string;
  count: number;
};
export type NoticeToggles = {
  id: string;
  notifyStaleAds: boolean;
  notifySavedSearches: boolean;
};

export function dbGetNoticeToggles(
  userIds: string[],
): Promise<NoticeToggles[]> {
  return getDb()
    .select({
      id: profileTable.id,
      notifyStaleAds: profileTable.notifyStaleAds,
      notifySavedSearches: profileTable.notifySavedSearches,
    })
    .from(profileTable)
    .where(
      and(
        inArray(profileTable.id, userIds),
        isNull(profileTable.deletionRequestedAt),
        eq(profileTable.isSample, false),
      ),
    );
}

/** A notice that grows takes a new id, so that marking the old one shown cannot lose it. */
export function dbUpsertNotices({
  notices,
  now,
}: {
  notices: NewNotice[];
  now: Date;
}): Promise<NoticeRow[]> {
  return getDb()
    .insert(noticeTable)
    .values(notices.map((notice) => ({ ...notice, createdAt: now })))
    .onConflictDoUpdate({
      target: [noticeTable.userId, noticeTable.kind, noticeTable.subjectId],
      set: {
        id: sql`excluded.id`,
        subjectLabel: sql`excluded.subject_label`,
        count: sql`${noticeTable.count} + excluded.count`,
        createdAt: now,
      },
    })
    .returning();
}

export function dbGetNotices({
  userId,
  limit,
}: {
  userId: string;
  limit: number;
}): Promise<NoticeRow[]> {
  return getDb()
    .select()
    .from(noticeTable)
    .where(eq(noticeTable.userId, userId))
    .orderBy(asc(noticeTable.createdAt), asc(noticeTable.id))
    .limit(limit);
}

export async function dbDeleteNotices({
  userId,
  ids,
}: {
  userId: string;
  ids: string[];
}): Promise<void> {
  await getDb()
    .delete(noticeTable)
    .where(and(eq(noticeTable.userId, userId), inArray(noticeTable.id, ids)));
}
