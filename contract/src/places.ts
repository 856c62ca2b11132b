import { z } from 'zod';
import { textSchema } from './common.ts';
import { bboxSchema } from './geo.ts';

export const POSTCODE_NOT_FOUND_MESSAGE = "We couldn't find that postcode.";

/** The furthest that an ad's public point lies from its postcode's point. */
export const MAX_OFFSET_METRES = 200;

export const nationSchema = z.enum([
  'england',
  'scotland',
  'wales',
  'northern_ireland',
]);
export type Nation = z.infer<typeof nationSchema>;

export const locationPrecisionSchema = z.enum(['postcode', 'district']);
export type LocationPrecision = z.infer<typeof locationPrecisionSchema>;

export const typedPostcodeSchema = textSchema({ min: 1, max: 20 });
export const postcodeParamsSchema = z.object({
  postcode: textSchema({ max: 100 }),
});

export const postcodeLocationSchema = z.object({
  /** In its standard form, which may correct what was typed. */
  postcode: z.string(),
  postcodeDistrict: z.string(),
  areaName: z.string(),
  nation: nationSchema,
  lat: z.number(),
  lng: z.number(),
  locationPrecision: locationPrecisionSchema,
  /** How far the real place may be from this point. */
  imprecisionMetres: z.number(),
});
export type PostcodeLocation = z.infer<typeof postcodeLocationSchema>;

export const placeKindSchema = z.enum([
  'city',
  'town',
  'neighbourhood',
  'borough',
  'region',
  'postcode_district',
  'postcode_sector',
  'postcode',
  'station',
  'university',
  'hospital',
]);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  /** Tells namesakes apart: "Hyde Park, Leeds". */
  label: z.string(),
  kind: placeKindSchema,
  lat: z.number(),
  lng: z.number(),
  bbox: bboxSchema,
  /** Set where the place is one spot, such as a station: search this far around it. */
  radiusMiles: z.number().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = z.object({ q: textSchema({ max: 100 }) });
export const placeSuggestionsSchema = z.object({
  places: z.array(placeSchema),
});
export type PlaceSuggestions = z.infer<typeof placeSuggestionsSchema>;

export const nearbyStationSchema = z.object({
  name: z.string(),
  /** In a straight line from the ad's public point. */
  miles: z.number(),
});
export type NearbyStation = z.infer<typeof nearbyStationSchema>;
