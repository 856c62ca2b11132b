import { PUBLIC_AD_STATUSES } from '@flatshare/contract';
import { and, inArray, sql } from 'drizzle-orm';
import { prepareOnce } from '../index.ts';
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
  publishedAt: adTable.publishedAt,
  earlyAccessUntil: adTable.earlyAccessUntil,
  boostedUntil: adTable.boostedUntil,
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
  | 'availableFrom'
  | 'publishedAt';

export type AdCardRow = Pick<AdRow, keyof typeof cardColumns> & {
  [Name in SetByPublishing]: NonNullable<AdRow[Name]>;
} & { cover: PhotoSummary | null; photoCount: number };

const cardsQuery = prepareOnce((db) =>
  db
    .select({
      ...cardColumns,
      cover: sql<PhotoSummary | null>`(select ${PHOTO_SUMMARY} from ad_photo where ad_photo.ad_id = ad.id order by ad_photo.position limit 1)`,
      photoCount: sql<number>`(select count(*)::int from ad_photo where ad_photo.ad_id = ad.id)`,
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
  const rows = (await cardsQuery().execute({ ids })) as AdCardRow[];
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowById.get(id.toLowerCase()) ?? []);
}
