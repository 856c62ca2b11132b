import { and, eq, sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { adPhotoTable } from '../schema/ads.ts';

// Callers hold the lock of `dbLockOwnAd`, which is also their proof of ownership.

type NewAdPhotoRow = typeof adPhotoTable.$inferInsert;

/** Returns how many went in: a photo whose id is taken does not. */
export async function dbInsertAdPhotos({
  photos,
}: {
  photos: NewAdPhotoRow[];
}): Promise<number> {
  if (photos.length === 0) return 0;
  const inserted = await getDb()
    .insert(adPhotoTable)
    .values(photos)
    .onConflictDoNothing()
    .returning({ id: adPhotoTable.id });
  return inserted.length;
}

export async function dbDeleteAdPhoto({
  adId,
  photoId,
}: {
  adId: string;
  photoId: string;
}): Promise<void> {
  await getDb()
    .delete(adPhotoTable)
    .where(and(eq(adPhotoTable.adId, adId), eq(adPhotoTable.id, photoId)));
}

/** `photoIds` lists every photo of the ad. */
export async function dbOrderAdPhotos({
  adId,
  photoIds,
}: {
  adId: string;
  photoIds: string[];
}): Promise<void> {
  await getDb()
    .update(adPhotoTable)
    .set({
      position: sql`array_position(${sql.param(photoIds)}::uuid[], ${adPhotoTable.id}) - 1`,
    })
    .where(eq(adPhotoTable.adId, adId));
}
