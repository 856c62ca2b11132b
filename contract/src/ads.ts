import { z } from 'zod';
import { adFieldsSchema } from './ad-fields.ts';
import { adStatusSchema } from './ad-status.ts';
import { calendarDateSchema, idSchema, timestampSchema } from './common.ts';
import { photoSchema } from './photos.ts';
import {
  locationPrecisionSchema,
  nationSchema,
  nearbyStationSchema,
} from './places.ts';
import { publicProfileSchema } from './profile.ts';
import { listParam } from './query-string.ts';

/** Drafts and let ads count too. */
export const MAX_ADS_PER_USER = 1000;

/** What a list shows of a published ad. It is the same for every viewer. */
export const adCardSchema = adFieldsSchema
  .pick({
    type: true,
    advertiserType: true,
    roomSize: true,
    propertyType: true,
    bedrooms: true,
    partWeek: true,
    currentFlatmates: true,
    flatmateAgeMin: true,
    flatmateAgeMax: true,
    flatmateOccupations: true,
    genderMix: true,
    pets: true,
    smokingOk: true,
  })
  .extend({
    id: idSchema,
    status: adStatusSchema,
    title: z.string(),
    areaName: z.string(),
    postcodeDistrict: z.string(),
    /** The public, offset point. */
    lat: z.number(),
    lng: z.number(),
    locationPrecision: locationPrecisionSchema,
    rentPcm: z.int(),
    /** Only where the advertiser gave a weekly rent. */
    rentPw: z.int().nullable(),
    billsIncluded: z.boolean(),
    availableFrom: calendarDateSchema,
    cover: photoSchema.nullable(),
    photoCount: z.int(),
    nearestStation: nearbyStationSchema.nullable(),
    publishedAt: timestampSchema,
    earlyAccessUntil: timestampSchema.nullable(),
    boostedUntil: timestampSchema.nullable(),
    isSample: z.boolean(),
  });
export type AdCard = z.infer<typeof adCardSchema>;

export const cardsQuerySchema = z.object({
  ids: listParam(z.array(idSchema).min(1).max(50)),
});
export const adCardsSchema = z.object({ ads: z.array(adCardSchema) });
export type AdCards = z.infer<typeof adCardsSchema>;

/** A whole ad. Only a draft lacks the required answers, and only the owner gets `postcode`. */
export const adSchema = adFieldsSchema.partial({ postcode: true }).extend({
  id: idSchema,
  status: adStatusSchema,
  version: z.int(),
  rentPcm: z.int().nullable(),
  rentPw: z.int().nullable(),
  areaName: z.string().nullable(),
  postcodeDistrict: z.string().nullable(),
  nation: nationSchema.nullable(),
  /** The public, offset point. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationPrecision: locationPrecisionSchema.nullable(),
  /** A circle this wide around the public point holds the real place. */
  circleRadiusMetres: z.number().nullable(),
  photos: z.array(photoSchema),
  publishedAt: timestampSchema.nullable(),
  /** When the owner last edited, resumed or confirmed the ad. */
  updatedAt: timestampSchema,
  earlyAccessUntil: timestampSchema.nullable(),
  boostedUntil: timestampSchema.nullable(),
  isSample: z.boolean(),
});
export type Ad = z.infer<typeof adSchema>;

export const adDetailSchema = adSchema.extend({
  isOwn: z.boolean(),
  advertiser: publicProfileSchema,
  stations: z.array(nearbyStationSchema),
  /** The owner's other live rooms at the same postcode. */
  otherRooms: z.array(adCardSchema),
  /** The viewer's private note and conversation about this ad. */
  note: z.string(),
  conversationId: idSchema.nullable(),
});
export type AdDetail = z.infer<typeof adDetailSchema>;

export const myAdSchema = adSchema.extend({
  views: z.int(),
  saves: z.int(),
  enquiries: z.int(),
});
export type MyAd = z.infer<typeof myAdSchema>;

export const myAdsSchema = z.object({ ads: z.array(myAdSchema) });
export type MyAds = z.infer<typeof myAdsSchema>;

export const adCopyRequestSchema = z.object({
  /** `another_room` keeps what the house shares. `relist` keeps everything, photos too. */
  purpose: z.enum(['another_room', 'relist']),
  id: idSchema.optional(),
});
export type AdCopyRequest = z.infer<typeof adCopyRequestSchema>;
