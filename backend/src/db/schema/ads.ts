import {
  adStatusSchema,
  adTypeSchema,
  advertiserTypeSchema,
  type Amenity,
  type Bill,
  councilTaxBandSchema,
  epcBandSchema,
  furnishingSchema,
  genderMixSchema,
  genderPreferenceSchema,
  keptMarkSchema,
  locationPrecisionSchema,
  nationSchema,
  type OccupationCounts,
  propertyTypeSchema,
  rentPeriodSchema,
  roomSizeSchema,
} from '@flatshare/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { profileReference } from './accounts.ts';
import {
  calendarDate,
  createdAtColumn,
  enumOf,
  idColumn,
  instant,
} from './columns.ts';

export const adTypeEnum = enumOf('ad_type', adTypeSchema);
export const adStatusEnum = enumOf('ad_status', adStatusSchema);
export const advertiserTypeEnum = enumOf(
  'advertiser_type',
  advertiserTypeSchema,
);
export const nationEnum = enumOf('nation', nationSchema);
export const locationPrecisionEnum = enumOf(
  'location_precision',
  locationPrecisionSchema,
);
export const rentPeriodEnum = enumOf('rent_period', rentPeriodSchema);
export const roomSizeEnum = enumOf('room_size', roomSizeSchema);
export const propertyTypeEnum = enumOf('property_type', propertyTypeSchema);
export const furnishingEnum = enumOf('furnishing', furnishingSchema);
export const epcBandEnum = enumOf('epc_band', epcBandSchema);
export const councilTaxBandEnum = enumOf(
  'council_tax_band',
  councilTaxBandSchema,
);
export const genderMixEnum = enumOf('gender_mix', genderMixSchema);
export const genderPreferenceEnum = enumOf(
  'gender_preference',
  genderPreferenceSchema,
);
export const markEnum = enumOf('mark_kind', keptMarkSchema);

/** The words that a keyword search looks in. The index and the query must spell it alike. */
export function keywordDocument(
  ad: Record<'title' | 'description' | 'householdNotes', SQLWrapper>,
): SQL {
  return sql`to_tsvector('english', coalesce(${ad.title}, '') || ' ' || coalesce(${ad.description}, '') || ' ' || ${ad.householdNotes})`;
}

export const adTable = pgTable(
  'ad',
  {
    id: idColumn(),
    ownerId: profileReference(),
    status: adStatusEnum().notNull().default('draft'),
    /** Moves with each edit of the answers, so that an edit from a stale copy shows. */
    version: integer().notNull().default(1),
    isSample: boolean().notNull().default(false),

    type: adTypeEnum().notNull().default('room'),
    advertiserType: advertiserTypeEnum(),
    landlordRegistration: text(),
    title: text(),
    description: text(),

    postcode: text(),
    postcodeDistrict: text(),
    areaName: text(),
    nation: nationEnum(),
    /** The public, offset point. The true one is never stored. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationPrecision: locationPrecisionEnum(),
    circleRadiusMetres: integer(),
    /** The nearest station to the public point, where one is within reach. */
    stationName: text(),
    stationMiles: doublePrecision(),

    /** The rent as entered, and what it comes to a month. */
    rentPence: integer(),
    rentPeriod: rentPeriodEnum(),
    rentPcm: integer(),
    deposit: integer(),
    billsIncluded: boolean(),
    billsCovered: text().array().$type<Bill[]>().notNull().default([]),
    billsEstimatePcm: integer(),

    availableFrom: calendarDate(),
    minStayMonths: smallint().notNull().default(1),
    maxStayMonths: smallint(),
    partWeek: boolean().notNull().default(false),

    roomSize: roomSizeEnum(),
    propertyType: propertyTypeEnum(),
    bedrooms: smallint(),
    bathrooms: smallint(),
    furnishing: furnishingEnum(),
    amenities: text().array().$type<Amenity[]>().notNull().default([]),
    epcBand: epcBandEnum(),
    councilTaxBand: councilTaxBandEnum(),

    currentFlatmates: smallint(),
    flatmateAgeMin: smallint(),
    flatmateAgeMax: smallint(),
    flatmateOccupations: jsonb().$type<OccupationCounts>(),
    genderMix: genderMixEnum(),
    pets: boolean(),
    smokingOk: boolean(),
    householdNotes: text().notNull().default(''),

    couplesWelcome: boolean(),
    petsWelcome: boolean(),
    smokersWelcome: boolean(),
    studentsWelcome: boolean(),
    genderPreference: genderPreferenceEnum(),

    publishedAt: instant(),
    earlyAccessUntil: instant(),
    boostedUntil: instant(),
    staleWarnedAt: instant(),
    createdAt: createdAtColumn(),
    /** Moved only by the owner's own actions. */
    updatedAt: createdAtColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.postcode),
    index('ad_keywords_index')
      .using('gin', keywordDocument(table))
      .where(sql`${table.status} = 'live'`),
    index()
      .on(table.updatedAt)
      .where(sql`${table.status} = 'live'`),
  ],
);
export type AdRow = typeof adTable.$inferSelect;
export type NewAdRow = typeof adTable.$inferInsert;

export function adReference() {
  return uuid()
    .notNull()
    .references(() => adTable.id, { onDelete: 'cascade' });
}

export const adPhotoTable = pgTable(
  'ad_photo',
  {
    id: idColumn(),
    adId: adReference(),
    /** Names the stored image. Copies of an ad, and sample ads, share one. */
    imageKey: text().notNull(),
    blurhash: text().notNull(),
    /** From 0, the cover, with no gaps. */
    position: smallint().notNull(),
  },
  (table) => [
    index().on(table.adId, table.position),
    index().on(table.imageKey),
  ],
);
export type AdPhotoRow = typeof adPhotoTable.$inferSelect;

/** Saved and hidden ads. One row a pair makes the two exclusive. */
export const adMarkTable = pgTable(
  'ad_mark',
  {
    userId: profileReference(),
    /** No foreign key: a saved ad that is deleted stays in the list, without content. */
    adId: uuid().notNull(),
    /** Null where the mark was cleared and the note stays. */
    mark: markEnum(),
    note: text().notNull().default(''),
    createdAt: createdAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.adId] }),
    index().on(table.adId),
  ],
);

export const adViewTable = pgTable(
  'ad_view',
  { adId: adReference(), viewerId: profileReference() },
  (table) => [
    primaryKey({ columns: [table.adId, table.viewerId] }),
    index().on(table.viewerId),
  ],
);
