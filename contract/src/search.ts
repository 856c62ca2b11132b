import { z } from 'zod';
import {
  adTypeSchema,
  bedroomCountSchema,
  roomSizeSchema,
} from './ad-fields.ts';
import { adCardSchema } from './ads.ts';
import {
  cursorSchema,
  idSchema,
  textSchema,
  timestampSchema,
} from './common.ts';
import { criteriaSchema } from './criteria.ts';
import { bboxSchema, latitudeSchema, longitudeSchema } from './geo.ts';
import { listParam, numberParam } from './query-string.ts';

export const PAGE_SIZE = 20;

export const sortSchema = z.enum([
  'newest',
  'price_asc',
  'price_desc',
  'distance',
]);
export type Sort = z.infer<typeof sortSchema>;

export const listQuerySchema = criteriaSchema
  .safeExtend({
    sort: sortSchema.default('newest'),
    /** lng,lat: where the `distance` sort measures from. */
    from: listParam(
      z.tuple([longitudeSchema, latitudeSchema], 'Give two numbers: lng,lat.'),
    ).optional(),
    cursor: cursorSchema.optional(),
  })
  .refine(({ sort, from }) => sort !== 'distance' || from !== undefined, {
    path: ['from'],
    message: 'Sorting by distance needs a point to measure from.',
  });
export type ListQuery = z.infer<typeof listQuerySchema>;

export const resultsPageSchema = z.object({
  total: z.int(),
  ads: z.array(adCardSchema),
  nextCursor: z.string().nullable(),
});
export type ResultsPage = z.infer<typeof resultsPageSchema>;

export const mapQuerySchema = criteriaSchema.safeExtend({
  /** The part of the map on screen. It limits the points, and not the total. */
  view: listParam(bboxSchema).optional(),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

export const mapPointSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  /** The lowest among the ads that the point stands for. */
  rentPcm: z.int(),
  /** Set when the point is one ad. */
  id: idSchema.optional(),
});
export type MapPoint = z.infer<typeof mapPointSchema>;

export const mapResultsSchema = z.object({
  total: z.int(),
  points: z.array(mapPointSchema),
});
export type MapResults = z.infer<typeof mapResultsSchema>;

export const searchSummarySchema = z.object({
  total: z.int(),
  /** Rents of the ads that match all but the rent limits, from £0 up. The last bar holds all dearer ones. */
  histogram: z.object({ stepPence: z.int(), counts: z.array(z.int()) }),
});
export type SearchSummary = z.infer<typeof searchSummarySchema>;

export const alternativeSchema = z.object({
  /** The criteria that were widened or, where the new criteria lack them, dropped. */
  changed: z.array(criteriaSchema.keyof()),
  criteria: criteriaSchema,
  total: z.int(),
});
export type Alternative = z.infer<typeof alternativeSchema>;

export const alternativesSchema = z.object({
  alternatives: z.array(alternativeSchema),
});
export type Alternatives = z.infer<typeof alternativesSchema>;

export const rentGuideQuerySchema = z.object({
  lat: numberParam(latitudeSchema),
  lng: numberParam(longitudeSchema),
  type: adTypeSchema,
  roomSize: roomSizeSchema.optional(),
  bedrooms: numberParam(bedroomCountSchema).optional(),
  exceptAdId: idSchema.optional(),
});
export type RentGuideQuery = z.infer<typeof rentGuideQuerySchema>;

export const rentGuideSchema = z.object({
  /** Null where there are too few similar ads to say. */
  guide: z
    .object({
      count: z.int(),
      radiusMiles: z.number(),
      lowerQuartilePcm: z.int(),
      medianPcm: z.int(),
      upperQuartilePcm: z.int(),
    })
    .nullable(),
});
export type RentGuide = z.infer<typeof rentGuideSchema>;

export const MAX_SAVED_SEARCHES = 50;

export const newSavedSearchSchema = z.object({
  placeLabel: textSchema({ min: 1, max: 200 }),
  criteria: criteriaSchema,
  notify: z.boolean().default(true),
});
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

export const savedSearchEditSchema = z.object({
  notify: z.boolean().optional(),
  /** Starts the count of new ads again from now. */
  looked: z.literal(true).optional(),
});
export type SavedSearchEdit = z.infer<typeof savedSearchEditSchema>;

export const savedSearchSchema = newSavedSearchSchema.extend({
  id: idSchema,
  lastLookedAt: timestampSchema,
  newCount: z.int(),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchesSchema = z.object({
  searches: z.array(savedSearchSchema),
});
export type SavedSearches = z.infer<typeof savedSearchesSchema>;
