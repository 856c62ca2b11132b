import { and, eq, or, sql } from 'drizzle-orm';
import { prepareOnce } from '../index.ts';
import { type ProfileRow, profileTable } from '../schema/accounts.ts';
import { adTable, adViewTable } from '../schema/ads.ts';
import { IS_PUBLIC_AD } from './ad-cards.ts';
import { type AdWithPhotos, adWithPhotosColumns } from './ads.ts';

const MAX_OTHER_ROOMS = 12;

export type AdDetailRow = {
  ad: AdWithPhotos;
  advertiser: ProfileRow;
  otherRoomIds: string[];
  note: string | null;
  conversationId: string | null;
  hasViewed: boolean;
};

const viewerId = sql.placeholder('viewerId');

const detailQuery = prepareOnce((db) =>
  db
    .select({
      ad: adWithPhotosColumns,
      advertiser: profileTable,
      otherRoomIds: sql<string[]>`to_json(array(
        select room.id from ad room
        where room.owner_id = ad.owner_id and room.postcode = ad.postcode and room.id <> ad.id
          and ad.type = 'room' and room.type = 'room' and room.status = 'live'
          and not exists (select from ad_mark where ad_mark.user_id = ${viewerId} and ad_mark.ad_id = room.id and ad_mark.mark = 'hidden')
        order by room.rent_pcm, room.id limit ${sql.raw(String(MAX_OTHER_ROOMS))}))`,
      note: sql<
        string | null
      >`(select note from ad_mark where ad_mark.user_id = ${viewerId} and ad_mark.ad_id = ad.id)`,
      conversationId: sql<
        string | null
      >`(select conversation.id from conversation where conversation.ad_id = ad.id and conversation.seeker_id = ${viewerId})`,
      hasViewed: sql<boolean>`exists (select from ad_view where ad_view.ad_id = ad.id and ad_view.viewer_id = ${viewerId})`,
    })
    .from(adTable)
    .innerJoin(profileTable, eq(profileTable.id, adTable.ownerId))
    .where(
      and(
        eq(adTable.id, sql.placeholder('id')),
        or(IS_PUBLIC_AD, eq(adTable.ownerId, viewerId)),
      ),
    )
    .prepare('ad_detail'),
);

export async function dbFindAdDetail(key: {
  id: string;
  viewerId: string;
}): Promise<AdDetailRow | undefined> {
  const [detail] = await detailQuery().execute(key);
  return detail;
}

const viewQuery = prepareOnce((db) =>
  db
    .insert(adViewTable)
    .select(
      sql`select id, ${viewerId} from ad where id = ${sql.placeholder('id')} for key share`,
    )
    .onConflictDoNothing()
    .prepare('record_ad_view'),
);

/** Counts each person once, and does nothing if the ad was deleted a moment ago. */
export async function dbRecordAdView(view: {
  id: string;
  viewerId: string;
}): Promise<void> {
  await viewQuery().execute(view);
}
