import {
  type Bbox,
  MAX_OFFSET_METRES,
  METRES_PER_MILE,
  padBbox,
  type Point,
  pointToBbox,
} from '@flatshare/contract';
import type { PostcodePoints } from './records.ts';

/** Five decimal places are about a metre. */
const STEPS_PER_DEGREE = 1e5;

export function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function roundOutwards([west, south, east, north]: Bbox): Bbox {
  return [
    Math.floor(west * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    Math.floor(south * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    Math.ceil(east * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    Math.ceil(north * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  ];
}

export function boxAround(point: Point, miles: number): Bbox {
  return roundOutwards(padBbox(pointToBbox(point), miles));
}

/** Widens a box of postcodes' points until it holds their ads' public points too. */
export function allowForOffset(bbox: Bbox): Bbox {
  const metresForRounding = 5;
  return roundOutwards(
    padBbox(bbox, (MAX_OFFSET_METRES + metresForRounding) / METRES_PER_MILE),
  );
}

export function emptyBbox(): Bbox {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

export function growBbox(bbox: Bbox, lat: number, lng: number): void {
  if (lng < bbox[0]) bbox[0] = lng;
  if (lat < bbox[1]) bbox[1] = lat;
  if (lng > bbox[2]) bbox[2] = lng;
  if (lat > bbox[3]) bbox[3] = lat;
}

/** The rows from `start` up to, and without, `end`. */
export type RowRange = { start: number; end: number };

/** The mean point of some rows, and the box that holds their ads. */
export function measureRows(
  { lats, lngs }: PostcodePoints,
  { start, end }: RowRange,
): Point & { bbox: Bbox } {
  const bbox = emptyBbox();
  let latSum = 0;
  let lngSum = 0;
  for (let row = start; row < end; row++) {
    growBbox(bbox, lats[row]!, lngs[row]!);
    latSum += lats[row]!;
    lngSum += lngs[row]!;
  }
  return {
    lat: roundDegrees(latSum / (end - start)),
    lng: roundDegrees(lngSum / (end - start)),
    bbox: allowForOffset(bbox),
  };
}

/** From the centre to the edge of a British town of this size. */
export function builtUpMiles(population: number): number {
  return Math.sqrt(population) / 140;
}
