import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  ne,
  type Placeholder,
  sql,
} from 'drizzle-orm';
import { getDb, prepareOnce } from '../index.ts';
import {
  type AdPhotoRow,
  type AdRow,
  adTable,
  type NewAdRow,
} from '../schema/ads.ts';
import { adChangeTable } from '../schema/search.ts';
import { WEEKLY_RENT_AS_ENTERED } from './ad-cards.ts';

export type OwnAdKey = { id: string; ownerId: string };
type PhotoSummary = Pick<AdPhotoRow, 'id' | 'imageKey' | 'blurhash'>;
export type AdWithPhotos = AdRow & {
  rentPw: number | null;
  photos: PhotoSummary[];
};
export type AdChanges = Partial<Omit<NewAdRow, 'id' | 'ownerId'>>;
export type AdInterest = { views: number; saves: number; enquiries: number };

const PHOTO_SUMMARY = sql`json_build_object('id', ad_photo.id, 'imageKey', ad_photo.image_key, 'blurhash', ad_photo.blurhash)`;

export const adWithPhotosColumns = {
  ...getTableColumns(adTable),
  rentPw: WEEKLY_RENT_AS_ENTERED,
  photos: sql<
    PhotoSummary[]
  >`(select coalesce(json_agg(${PHOTO_SUMMARY} order by ad_photo.position), '[]') from ad_photo where ad_photo.ad_id = ad.id)`,
};

function isOwnAd({
  id,
  ownerId,
}: Record<keyof OwnAdKey, string | Placeholder>) {
  return and(eq(adTable.id, id), eq(adTable.ownerId, ownerId));
}

const ownAdQueries = prepareOnce((db) => {
  const isIt = isOwnAd({
    id: sql.placeholder('id'),
    ownerId: sql.placeholder('ownerId'),
  });
  return {
    find: db
      .select(adWithPhotosColumns)
      .from(adTable)
      .where(isIt)
      .prepare('own_ad'),
    lock: db
      .select({ id: adTable.id })
      .from(adTable)
      .where(isIt)
      .for('no key update')
      .prepare('lock_own_ad'),
  };
});

export async function dbFindOwnAd(
  key: OwnAdKey,
): Promise<AdWithPhotos | undefined> {
  const [ad] = await ownAdQueries().find.execute(key);
  return ad;
}

/** Every change to an ad or its photos takes this lock first. */
export async function dbLockOwnAd(
  key: OwnAdKey,
): Promise<AdWithPhotos | undefined> {
  const [locked] = await ownAdQueries().lock.execute(key);
  // A statement that waited for a lock still sees the photos from before its wait, so read again.
  return locked && dbFindOwnAd(key);
}

export async function dbCountOwnAds({
  ownerId,
}: {
  ownerId: string;
}): Promise<number> {
  return getDb().$count(adTable, eq(adTable.ownerId, ownerId));
}

/**
 * Inserts nothing if any ad has ever had the id. Saved lists and shared links outlive a
 * deleted ad, and must not come to show somebody else's.
 */
export async function dbInsertAd(
  values: NewAdRow & { id: string },
): Promise<AdWithPhotos | undefined> {
  if (await getDb().$count(adChangeTable, eq(adChangeTable.adId, values.id))) {
    return undefined;
  }
  const [ad] = await getDb()
    .insert(adTable)
    .values(values)
    .onConflictDoNothing()
    .returning(adWithPhotosColumns);
  return ad;
}

export async function dbUpdateOwnAd({
  changes,
  ...key
}: OwnAdKey & { changes: AdChanges }): Promise<AdWithPhotos | undefined> {
  await getDb().update(adTable).set(changes).where(isOwnAd(key));
  // A second trip costs less than building a statement that returns every column.
  return dbFindOwnAd(key);
}

export async function dbDeleteOwnAd(key: OwnAdKey): Promise<void> {
  await getDb().delete(adTable).where(isOwnAd(key));
}

export async function dbFindOtherBoostedAd({
  id,
  ownerId,
  now,
}: OwnAdKey & { now: Date }): Promise<Pick<AdRow, 'title'> | undefined> {
  const [ad] = await getDb()
    .select({ title: adTable.title })
    .from(adTable)
    .where(
      and(
        eq(adTable.ownerId, ownerId),
        ne(adTable.id, id),
        inArray(adTable.status, ['live', 'paused']),
        gt(adTable.boostedUntil, now),
      ),
    )
    .limit(1);
  return ad;
}

export async function dbListOwnAds({
  ownerId,
}: {
  ownerId: string;
}): Promise<(AdWithPhotos & AdInterest)[]> {
  return getDb()
    .select({
      ...adWithPhotosColumns,
      views: sql<number>`(select count(*)::int from ad_view where ad_view.ad_id = ad.id)`,
      saves: sql<number>`(select count(*)::int from ad_mark where ad_mark.ad_id = ad.id and ad_mark.mark = 'saved' and ad_mark.user_id <> ad.owner_id)`,
      enquiries: sql<number>`(select count(*)::int from conversation where conversation.ad_id = ad.id and conversation.started_by is distinct from ad.owner_id)`,
    })
    .from(adTable)
    .where(eq(adTable.ownerId, ownerId))
    .orderBy(desc(adTable.createdAt), adTable.id);
}
