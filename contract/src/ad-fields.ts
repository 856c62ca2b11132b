import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  textSchema,
  wholeNumberSchema,
} from './common.ts';
import { penceSchema, rentSchema } from './money.ts';
import { typedPostcodeSchema } from './places.ts';

export const adTypeSchema = z.enum(['room', 'whole_property']);
export type AdType = z.infer<typeof adTypeSchema>;

export const roomSizeSchema = z.enum(['single', 'double', 'ensuite']);
export type RoomSize = z.infer<typeof roomSizeSchema>;

export const propertyTypeSchema = z.enum(['flat', 'house', 'studio']);
export type PropertyType = z.infer<typeof propertyTypeSchema>;

export const furnishingSchema = z.enum([
  'furnished',
  'part_furnished',
  'unfurnished',
]);
export type Furnishing = z.infer<typeof furnishingSchema>;

export const advertiserTypeSchema = z.enum([
  'live_in_owner',
  'flatmate',
  'live_out_landlord',
  'agent',
]);
export type AdvertiserType = z.infer<typeof advertiserTypeSchema>;

export const amenitySchema = z.enum([
  'living_room',
  'garden',
  'balcony',
  'parking',
  'bike_storage',
  'washing_machine',
  'dishwasher',
  'broadband',
  'desk',
  'step_free',
]);
export type Amenity = z.infer<typeof amenitySchema>;

export const billSchema = z.enum([
  'council_tax',
  'energy',
  'water',
  'broadband',
  'tv_licence',
  'cleaning',
]);
export type Bill = z.infer<typeof billSchema>;

export const epcBandSchema = z.enum([
  'A',
  'B',
  'C',
  'D',
  'E',
  'F',
  'G',
  'pending',
  'exempt',
]);
export type EpcBand = z.infer<typeof epcBandSchema>;

/** Band I exists only in Wales. Northern Ireland has rates in place of bands. */
export const councilTaxBandSchema = z.enum([
  'A',
  'B',
  'C',
  'D',
  'E',
  'F',
  'G',
  'H',
  'I',
  'rates',
  'pending',
  'exempt',
]);
export type CouncilTaxBand = z.infer<typeof councilTaxBandSchema>;

export const genderMixSchema = z.enum(['female', 'male', 'mixed']);
export type GenderMix = z.infer<typeof genderMixSchema>;

export const genderPreferenceSchema = z.enum(['female', 'male']);
export type GenderPreference = z.infer<typeof genderPreferenceSchema>;

export const bedroomCountSchema = wholeNumberSchema({ min: 1, max: 10 });
export const flatmateCountSchema = wholeNumberSchema({ min: 0, max: 12 });
export const flatmateAgeSchema = wholeNumberSchema({ min: 18, max: 99 });

export const occupationCountsSchema = z.object({
  student: flatmateCountSchema.default(0),
  professional: flatmateCountSchema.default(0),
  other: flatmateCountSchema.default(0),
});
export type OccupationCounts = z.infer<typeof occupationCountsSchema>;

function setOf<Schema extends z.ZodEnum>(schema: Schema): z.ZodArray<Schema> {
  return z
    .array(schema)
    .max(50)
    .overwrite((items) => [...new Set(items)]);
}

/** Everything that an advertiser can say. Null is "not stated", which is never "no". */
export const adFieldsSchema = z.object({
  type: adTypeSchema,
  advertiserType: advertiserTypeSchema.nullable(),
  postcode: typedPostcodeSchema.nullable(),
  /** The Scottish landlord registration number, or "pending". */
  landlordRegistration: textSchema({ min: 1, max: 40 }).nullable(),
  title: textSchema({ min: 10, max: 80 }).nullable(),
  description: textSchema({ min: 30, max: 4000 }).nullable(),

  rent: rentSchema.nullable(),
  deposit: penceSchema.nullable(),
  /** True means all of them. Otherwise `billsCovered` may list some. */
  billsIncluded: z.boolean().nullable(),
  billsCovered: setOf(billSchema),
  billsEstimatePcm: penceSchema
    .max(2000_00, 'Estimate at most £2,000 a month.')
    .nullable(),

  availableFrom: calendarDateSchema.nullable(),
  minStayMonths: wholeNumberSchema({ min: 1, max: 24 }),
  maxStayMonths: wholeNumberSchema({ min: 1, max: 120 }).nullable(),
  partWeek: z.boolean(),

  roomSize: roomSizeSchema.nullable(),
  propertyType: propertyTypeSchema.nullable(),
  bedrooms: bedroomCountSchema.nullable(),
  bathrooms: wholeNumberSchema({ min: 1, max: 10 }).nullable(),
  furnishing: furnishingSchema.nullable(),
  amenities: setOf(amenitySchema),
  epcBand: epcBandSchema.nullable(),
  councilTaxBand: councilTaxBandSchema.nullable(),

  // Who lives there.
  currentFlatmates: flatmateCountSchema.nullable(),
  flatmateAgeMin: flatmateAgeSchema.nullable(),
  flatmateAgeMax: flatmateAgeSchema.nullable(),
  flatmateOccupations: occupationCountsSchema.nullable(),
  genderMix: genderMixSchema.nullable(),
  pets: z.boolean().nullable(),
  smokingOk: z.boolean().nullable(),
  householdNotes: textSchema({ max: 500 }),

  // Who is welcome.
  couplesWelcome: z.boolean().nullable(),
  petsWelcome: z.boolean().nullable(),
  smokersWelcome: z.boolean().nullable(),
  studentsWelcome: z.boolean().nullable(),
  genderPreference: genderPreferenceSchema.nullable(),
});
export type AdFields = z.infer<typeof adFieldsSchema>;

export const BLANK_AD_FIELDS: AdFields = {
  type: 'room',
  advertiserType: null,
  postcode: null,
  landlordRegistration: null,
  title: null,
  description: null,
  rent: null,
  deposit: null,
  billsIncluded: null,
  billsCovered: [],
  billsEstimatePcm: null,
  availableFrom: null,
  minStayMonths: 1,
  maxStayMonths: null,
  partWeek: false,
  roomSize: null,
  propertyType: null,
  bedrooms: null,
  bathrooms: null,
  furnishing: null,
  amenities: [],
  epcBand: null,
  councilTaxBand: null,
  currentFlatmates: null,
  flatmateAgeMin: null,
  flatmateAgeMax: null,
  flatmateOccupations: null,
  genderMix: null,
  pets: null,
  smokingOk: null,
  householdNotes: '',
  couplesWelcome: null,
  petsWelcome: null,
  smokersWelcome: null,
  studentsWelcome: null,
  genderPreference: null,
};

export const newAdSchema = adFieldsSchema.partial().extend({
  /** Chosen by the client, so that a repeated request makes one ad. */
  id: idSchema.optional(),
});
export type NewAd = z.infer<typeof newAdSchema>;

export const adEditSchema = adFieldsSchema.partial().extend({
  /** The version that was edited. If the ad has moved on since, the edit gets a 409. */
  version: z.int().min(1).max(1e9).optional(),
});
export type AdEdit = z.infer<typeof adEditSchema>;
