import {
  type Ad,
  type AdFields,
  BLANK_AD_FIELDS,
  toMonthlyPence,
} from '@flatshare/contract';
import type { AdWithPhotos } from '../db/functions/ads.ts';
import type { AdRow } from '../db/schema/ads.ts';
import { toPhoto } from '../photos/image-urls.ts';

function toTimestamp(instant: Date | null): string | null {
  return instant?.toISOString() ?? null;
}

/** The answers that are stored as given. The rent and the postcode each fill several columns. */
type PlainAnswers = Omit<AdFields, 'rent' | 'postcode'>;

const PLAIN_ANSWER_NAMES = Object.keys(BLANK_AD_FIELDS).filter(
  (name) => name !== 'rent' && name !== 'postcode',
) as (keyof PlainAnswers)[];

function pickPlainAnswers(source: PlainAnswers): PlainAnswers {
  return Object.fromEntries(
    PLAIN_ANSWER_NAMES.map((name) => [name, source[name]]),
  ) as PlainAnswers;
}

function toRent({ rentPence, rentPeriod }: AdRow): AdFields['rent'] {
  if (rentPence === null || rentPeriod === null) return null;
  return { pence: rentPence, period: rentPeriod };
}

export function toAdFields(row: AdRow): AdFields {
  return {
    ...pickPlainAnswers(row),
    rent: toRent(row),
    postcode: row.postcode,
  };
}

export function toAnswerColumns(
  fields: AdFields,
): PlainAnswers & Pick<AdRow, 'rentPence' | 'rentPeriod' | 'rentPcm'> {
  return {
    ...pickPlainAnswers(fields),
    rentPence: fields.rent?.pence ?? null,
    rentPeriod: fields.rent?.period ?? null,
    rentPcm: fields.rent && toMonthlyPence(fields.rent),
  };
}

/** What anyone may see, so no postcode. */
export function toPublicAd(row: AdWithPhotos): Omit<Ad, 'postcode'> {
  return {
    id: row.id,
    status: row.status,
    version: row.version,
    ...pickPlainAnswers(row),
    rent: toRent(row),
    rentPcm: row.rentPcm,
    rentPw: row.rentPw,
    areaName: row.areaName,
    postcodeDistrict: row.postcodeDistrict,
    nation: row.nation,
    lat: row.lat,
    lng: row.lng,
    locationPrecision: row.locationPrecision,
    circleRadiusMetres: row.circleRadiusMetres,
    photos: row.photos.map(toPhoto),
    publishedAt: toTimestamp(row.publishedAt),
    updatedAt: row.updatedAt.toISOString(),
    earlyAccessUntil: toTimestamp(row.earlyAccessUntil),
    boostedUntil: toTimestamp(row.boostedUntil),
    isSample: row.isSample,
  };
}

export function toOwnersAd(row: AdWithPhotos): Ad {
  return { ...toPublicAd(row), postcode: row.postcode };
}
