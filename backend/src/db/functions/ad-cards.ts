import {
  type AdCard,
  type Photo,
  PUBLIC_AD_STATUSES,
} from '@flatshare/contract';
import { and, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { imageUrl, thumbnailUrl } from '../../photos/image-urls.ts';
import { batched } from '../batched.ts';
import { prepareOnce } from '../index.ts';
import { jsonRow } from '../json-row.ts';
import { adTable } from '../schema/ads.ts';
import { unplanned } from '../unplanned.ts';

/** What anyone but its owner may read. */
export const IS_PUBLIC_AD = inArray(adTable.status, PUBLIC_AD_STATUSES);

export const WEEKLY_RENT_AS_ENTERED = sql<
  number | null
>`case when ad.rent_period = 'week' then ad.rent_pence end`;

function isoTime(time: SQLWrapper): SQL {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const COVER = jsonRow<Photo>({
  id: sql`ad_photo.id`,
  url: sql`format(${imageUrl('%s')}, ad_photo.image_key)`.inlineParams(),
  thumbnailUrl:
    sql`format(${thumbnailUrl('%s')}, ad_photo.image_key)`.inlineParams(),
  blurhash: sql`ad_photo.blurhash`,
});

const STATION = jsonRow<NonNullable<AdCard['nearestStation']>>({
  name: adTable.stationName,
  miles: adTable.stationMiles,
});

/** The database writes each card out whole, so that a page of results passes through the server unparsed. */
const CARD = jsonRow<AdCard>({
  id: adTable.id,
  status: adTable.status,
  type: adTable.type,
  advertiserType: adTable.advertiserType,
  title: adTable.title,
  areaName: adTable.areaName,
  postcodeDistrict: adTable.postcodeDistrict,
  lat: adTable.lat,
  lng: adTable.lng,
  locationPrecision: adTable.locationPrecision,
  nearestStation: sql`case when num_nulls(${adTable.stationName}, ${adTable.stationMiles}) = 0 then ${STATION} end`,
  rentPcm: adTable.rentPcm,
  rentPw: WEEKLY_RENT_AS_ENTERED,
  billsIncluded: adTable.billsIncluded,
  availableFrom: adTable.availableFrom,
  partWeek: adTable.partWeek,
  roomSize: adTable.roomSize,
  propertyType: adTable.propertyType,
  bedrooms: adTable.bedrooms,
  currentFlatmates: adTable.currentFlatmates,
  flatmateAgeMin: adTable.flatmateAgeMin,
  flatmateAgeMax: adTable.flatmateAgeMax,
  flatmateOccupations: adTable.flatmateOccupations,
  genderMix: adTable.genderMix,
  pets: adTable.pets,
  smokingOk: adTable.smokingOk,
  cover: sql`(select ${COVER} from ad_photo where ad_photo.ad_id = ad.id order by ad_photo.position limit 1)`,
  photoCount: sql`(select count(*)::int from ad_photo where ad_photo.ad_id = ad.id)`,
  publishedAt: isoTime(adTable.publishedAt),
  earlyAccessUntil: isoTime(adTable.earlyAccessUntil),
  boostedUntil: isoTime(adTable.boostedUntil),
  isSample: adTable.isSample,
});

const cardsQuery = prepareOnce((db) =>
  db
    .select({
      id: adTable.id,
      status: adTable.status,
      json: sql<string>`${CARD}::text`,
    })
    .from(adTable)
    .where(
      and(
        sql`${adTable.id} = any(${unplanned('ids', 'uuid[]')})`,
        IS_PUBLIC_AD,
      ),
    )
    .prepare('ad_cards'),
);

/** In the order of `ids`, leaving out drafts and removed or deleted ads. */
export async function dbGetAdCards({
  ids,
}: {
  ids: string[];
}): Promise<AdCard[]> {
  if (ids.length === 0) return [];
  const rows = await cardsQuery().execute({ ids });
  const cardById = new Map<string, AdCard>(
    rows.map(({ id, json }) => [id, JSON.parse(json)]),
  );
  return ids.flatMap((id) => cardById.get(id.toLowerCase()) ?? []);
}

/** By id. The answer may also hold cards that other callers asked for. */
export const dbGetLiveCardsAsJson = batched(
  async (pages: readonly string[][]) => {
    const jsonById = new Map<string, string>();
    for (const row of await cardsQuery().execute({ ids: pages.flat() }))
      if (row.status === 'live') jsonById.set(row.id, row.json);
    return pages.map((): ReadonlyMap<string, string> => jsonById);
  },
);
