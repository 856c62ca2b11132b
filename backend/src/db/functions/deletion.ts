import { and, eq, isNull, lte, ne, or } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { deletionRequestTable, profileTable } from '../schema/accounts.ts';
import { adPhotoTable, adTable } from '../schema/ads.ts';
import { conversationTable } from '../schema/contact.ts';
import { savedSearchTable } from '../schema/search.ts';
import { feedbackTable } from '../schema/support.ts';

export async function dbInsertDeletionRequest({
  userId,
  now,
}: {
  userId: string;
  now: Date;
}): Promise<void> {
  await getDb().insert(deletionRequestTable).values({ userId, createdAt: now });
}

export async function dbRemoveAdsOf(userId: string): Promise<void> {
  await getDb()
    .update(adTable)
    .set({ status: 'removed' })
    .where(and(eq(adTable.ownerId, userId), ne(adTable.status, 'removed')));
}

export async function dbDeleteSavedSearchesOf(userId: string): Promise<void> {
  await getDb()
    .delete(savedSearchTable)
    .where(eq(savedSearchTable.userId, userId));
}

export async function dbGetUserIdsToErase(
  requestedBy: Date,
): Promise<string[]> {
  const requests = await getDb()
    .select({ userId: deletionRequestTable.userId })
    .from(deletionRequestTable)
    .where(
      and(
        eq(deletionRequestTable.status, 'requested'),
        lte(deletionRequestTable.createdAt, requestedBy),
      ),
    );
  return requests.flatMap(({ userId }) => userId ?? []);
}

export async function dbGetImageKeysOf(userId: string): Promise<string[]> {
  const db = getDb();
  const rows = await db
    .select({ key: profileTable.photoKey })
    .from(profileTable)
    .where(eq(profileTable.id, userId))
    .union(
      db
        .select({ key: feedbackTable.screenshotKey })
        .from(feedbackTable)
        .where(eq(feedbackTable.userId, userId)),
    )
    .union(
      db
        .select({ key: adPhotoTable.imageKey })
        .from(adPhotoTable)
        .innerJoin(adTable, eq(adTable.id, adPhotoTable.adId))
        .where(eq(adTable.ownerId, userId)),
    );
  return rows.flatMap(({ key }) => key ?? []);
}

/** Foreign keys take the person's rows with the profile, and blank them in what others keep. */
export async function dbErasePerson(userId: string): Promise<void> {
  const db = getDb();
  const { seekerId, advertiserId } = conversationTable;
  await db
    .update(deletionRequestTable)
    .set({ status: 'done' })
    .where(eq(deletionRequestTable.userId, userId));
  await db
    .delete(conversationTable)
    .where(
      or(
        and(eq(seekerId, userId), isNull(advertiserId)),
        and(eq(advertiserId, userId), isNull(seekerId)),
      ),
    );
  await db.delete(profileTable).where(eq(profileTable.id, userId));
}
