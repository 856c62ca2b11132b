import { type AdCard, PUBLIC_AD_STATUSES } from '@flatshare/contract';
import { and, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { prepareOnce } from '../index.ts';
import { jsonRow } from '../json-row.ts';
import { type AdPhotoRow, type AdRow, adTable } from '../schema/ads.ts';

export type PhotoSummary = Pick<AdPhotoRow, 'id' | 'imageKey' | 'blurhash'>;

export const PHOTO_SUMMARY = sql`json_build_object('id', ad_photo.id, 'imageKey', ad_photo.image_key, 'blurhash', ad_photo.blurhash)`;

/** What anyone but its owner may read. */
export const IS_PUBLIC_AD = inArray(adTable.status, PUBLIC_AD_STATUSES);

const cardColumns = {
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
  stationName: adTable.stationName,
  stationMiles: adTable.stationMiles,
  rentPence: adTable.rentPence,
  rentPeriod: adTable.rentPeriod,
  rentPcm: adTable.rentPcm,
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
  isSample: adTable.isSample,
};

type SetByPublishing =
  | 'title'
  | 'areaName'
  | 'postcodeDistrict'
  | 'lat'
  | 'lng'
  | 'locationPrecision'
  | 'rentPcm'
  | 'billsIncluded'
  | 'availableFrom';

export type AdCardRow = Pick<AdRow, keyof typeof cardColumns> & {
  [Name in SetByPublishing]: NonNullable<AdRow[Name]>;
} & Pick<
    AdCard,
    'publishedAt' | 'earlyAccessUntil' | 'boostedUntil' | 'photoCount'
  > & { cover: PhotoSummary | null };

function isoTime(time: SQLWrapper): SQL {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const cardsQuery = prepareOnce((db) =>
  db
    .select({
      row: jsonRow<AdCardRow>({
        ...cardColumns,
        publishedAt: isoTime(adTable.publishedAt),
        earlyAccessUntil: isoTime(adTable.earlyAccessUntil),
        boostedUntil: isoTime(adTable.boostedUntil),
        cover: sql`(select ${PHOTO_SUMMARY} from ad_photo where ad_photo.ad_id = ad.id order by ad_photo.position limit 1)`,
        photoCount: sql`(select count(*)::int from ad_photo where ad_photo.ad_id = ad.id)`,
      }),
    })
    .from(adTable)
    .where(
      and(sql`${adTable.id} = any(${sql.placeholder('ids')})`, IS_PUBLIC_AD),
    )
    .prepare('ad_cards'),
);

/** In the order of `ids`, leaving out drafts and removed or deleted ads. */
export async function dbGetAdCardRows({
  ids,
}: {
  ids: string[];
}): Promise<AdCardRow[]> {
  if (ids.length === 0) return [];
  const rows = await cardsQuery().execute({ ids });
  const rowById = new Map(rows.map(({ row }) => [row.id, row]));
  return ids.flatMap((id) => rowById.get(id.toLowerCase()) ?? []);
}
