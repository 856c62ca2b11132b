import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export type Point = { lat: number; lng: number };

export const bboxSchema = z
  .tuple(
    [longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema],
    'Give four numbers: west, south, east, north.',
  )
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'West and south must not be greater than east and north.',
  );
/** West, south, east, north. */
export type Bbox = z.infer<typeof bboxSchema>;

export const UK_BBOX: Bbox = [-8.7, 49.8, 1.8, 60.9];

export const METRES_PER_MILE = 1609.344;
export const MILES_PER_DEGREE_OF_LATITUDE = 69.093;

export function milesPerDegreeOfLongitude(lat: number): number {
  return MILES_PER_DEGREE_OF_LATITUDE * Math.cos((lat * Math.PI) / 180);
}

/** Straight-line distance on a plane at the mean latitude: within 0.1% of the great circle across the UK. */
export function milesBetween(from: Point, to: Point): number {
  const north = (to.lat - from.lat) * MILES_PER_DEGREE_OF_LATITUDE;
  const east =
    (to.lng - from.lng) * milesPerDegreeOfLongitude((from.lat + to.lat) / 2);
  return Math.sqrt(north * north + east * east);
}

export function pointToBbox({ lat, lng }: Point): Bbox {
  return [lng, lat, lng, lat];
}

export function isInBbox(
  { lat, lng }: Point,
  [west, south, east, north]: Bbox,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The box that holds everything within `miles` of `bbox`. */
export function padBbox([west, south, east, north]: Bbox, miles: number): Bbox {
  const latPadding = miles / MILES_PER_DEGREE_OF_LATITUDE;
  const furthestLat = Math.min(
    89,
    Math.max(Math.abs(south), Math.abs(north)) + latPadding,
  );
  const lngPadding = miles / milesPerDegreeOfLongitude(furthestLat);
  return [
    Math.max(-180, west - lngPadding),
    Math.max(-90, south - latPadding),
    Math.min(180, east + lngPadding),
    Math.min(90, north + latPadding),
  ];
}

export function joinBboxes(boxes: Bbox[]): Bbox {
  return boxes.reduce((joined, box) => [
    Math.min(joined[0], box[0]),
    Math.min(joined[1], box[1]),
    Math.max(joined[2], box[2]),
    Math.max(joined[3], box[3]),
  ]);
}
