import { z } from 'zod';
import {
  adTypeSchema,
  advertiserTypeSchema,
  amenitySchema,
  bedroomCountSchema,
  flatmateAgeSchema,
  flatmateCountSchema,
  furnishingSchema,
  genderMixSchema,
  propertyTypeSchema,
  roomSizeSchema,
} from './ad-fields.ts';
import { calendarDateSchema, textSchema, wholeNumberSchema } from './common.ts';
import {
  type Bbox,
  bboxSchema,
  joinBboxes,
  padBbox,
  pointToBbox,
  UK_BBOX,
} from './geo.ts';
import { penceSchema } from './money.ts';
import type { Place } from './places.ts';
import { occupationSchema } from './profile.ts';
import {
  flagParam,
  jsonParam,
  listParam,
  numberParam,
} from './query-string.ts';

export const MAX_AREAS = 5;
export const MAX_RADIUS_MILES = 40;
export const MAX_POLYGON_POINTS = 100;
export const NEAR_STATION_MILES = 0.5;

/** Everything within `radiusMiles` of a box. A box with no size makes it a circle. */
export const searchAreaSchema = z.object({
  label: textSchema({ max: 120 }).default(''),
  bbox: bboxSchema,
  radiusMiles: z.number().min(0).max(MAX_RADIUS_MILES).default(0),
});
export type SearchArea = z.infer<typeof searchAreaSchema>;

export function placeToSearchArea(place: Place): SearchArea {
  return {
    label: place.label,
    bbox: place.radiusMiles ? pointToBbox(place) : place.bbox,
    radiusMiles: place.radiusMiles ?? 0,
  };
}

/** lng, lat, lng, lat and so on. The last corner joins the first. */
const polygonSchema = z
  .array(
    z.number('Give numbers: lng,lat,lng,lat and so on.').min(-180).max(180),
  )
  .min(6, 'Give at least three corners.')
  .max(MAX_POLYGON_POINTS * 2, `Give at most ${MAX_POLYGON_POINTS} corners.`)
  .refine(
    (values) =>
      values.length % 2 === 0 &&
      values.every((value, index) => index % 2 === 0 || Math.abs(value) <= 90),
    'Give each corner as lng,lat.',
  );

export const welcomeSchema = z.enum(['couples', 'pets', 'smokers', 'students']);
export type Welcome = z.infer<typeof welcomeSchema>;

function choicesParam<Schema extends z.ZodEnum>(
  schema: Schema,
): z.ZodType<z.output<Schema>[]> {
  return listParam(z.array(schema).max(20));
}

/** An ad matches when it meets every criterion that is set. A false flag or an empty list is not set. */
export const criteriaSchema = z
  .object({
    bbox: listParam(bboxSchema),
    /** In any one of these. */
    areas: jsonParam(
      z
        .array(searchAreaSchema)
        .max(MAX_AREAS, `Give at most ${MAX_AREAS} areas.`),
    ),
    polygon: listParam(polygonSchema),

    type: adTypeSchema,
    /** Pence a month. */
    rentMin: numberParam(penceSchema),
    rentMax: numberParam(penceSchema),
    billsIncluded: flagParam,
    /** Available by this day or, with a window, within that many days either side of it. */
    moveIn: calendarDateSchema,
    moveInWindowDays: numberParam(wholeNumberSchema({ min: 1, max: 90 })),
    stayMonths: numberParam(wholeNumberSchema({ min: 1, max: 120 })),
    /** Part-week lets are left out unless this is set. */
    partWeek: z.enum(['include', 'only']),

    roomSizes: choicesParam(roomSizeSchema),
    bedroomsMin: numberParam(bedroomCountSchema),
    bedroomsMax: numberParam(bedroomCountSchema),
    propertyTypes: choicesParam(propertyTypeSchema),
    furnishings: choicesParam(furnishingSchema),
    /** All of these. */
    amenities: choicesParam(amenitySchema),
    advertiserTypes: choicesParam(advertiserTypeSchema),
    nearStation: flagParam,
    keywords: textSchema({ max: 100 }),
    /** Past early access, which is any ad for a premium viewer. */
    canContactNow: flagParam,

    // The people. These drop only an ad that states something at odds with them.
    flatmatesMin: numberParam(flatmateCountSchema),
    flatmatesMax: numberParam(flatmateCountSchema),
    /** The household's age range overlaps this one. */
    flatmateAgeMin: numberParam(flatmateAgeSchema),
    flatmateAgeMax: numberParam(flatmateAgeSchema),
    /** Someone in the household has one of these. */
    flatmateOccupations: choicesParam(occupationSchema),
    genderMixes: choicesParam(genderMixSchema),
    noPets: flagParam,
    noSmoking: flagParam,
    welcomes: choicesParam(welcomeSchema),
  })
  .partial()
  .superRefine((criteria, context) => {
    for (const range of [
      'rent',
      'bedrooms',
      'flatmates',
      'flatmateAge',
    ] as const) {
      if (
        (criteria[`${range}Min`] ?? 0) > (criteria[`${range}Max`] ?? Infinity)
      ) {
        context.addIssue({
          code: 'custom',
          path: [`${range}Max`],
          message: 'The maximum cannot be less than the minimum.',
        });
      }
    }
  });
export type Criteria = z.infer<typeof criteriaSchema>;

export function getAreaBounds({ bbox, radiusMiles }: SearchArea): Bbox {
  return padBbox(bbox, radiusMiles);
}

export function getPolygonBounds(polygon: number[]): Bbox {
  const lngs = polygon.filter((_, index) => index % 2 === 0);
  const lats = polygon.filter((_, index) => index % 2 === 1);
  return [
    Math.min(...lngs),
    Math.min(...lats),
    Math.max(...lngs),
    Math.max(...lats),
  ];
}

/** A box that holds every ad that the criteria can match. */
export function getCriteriaBounds({ bbox, areas, polygon }: Criteria): Bbox {
  if (polygon) return getPolygonBounds(polygon);
  if (areas?.length) return joinBboxes(areas.map(getAreaBounds));
  return bbox ?? UK_BBOX;
}
