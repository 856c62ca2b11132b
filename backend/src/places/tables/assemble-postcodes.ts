import { type Bbox, nationSchema } from '@flatshare/contract';
import {
  allowForOffset,
  emptyBbox,
  growBbox,
  measureRows,
  type RowRange,
} from './bounds.ts';
import { namePostcodes } from './name-postcodes.ts';
import { keyToDistrict, KEYS_PER_DISTRICT } from './postcode-key.ts';
import type {
  DistrictRecord,
  PlaceRecord,
  PostcodeColumns,
  PostcodePoints,
} from './records.ts';

export type NamedPostcodes = Omit<
  PostcodeColumns,
  'imprecisionMetres' | 'widenedBounds'
>;

export function findCommonest<Value>(values: Iterable<Value>): Value {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((best, next) =>
    next[1] > best[1] ? next : best,
  )[0];
}

/** The rows of each district or sector, given how many keys one spans. */
export function splitRows(keys: Uint32Array, span: number): RowRange[] {
  const ranges: RowRange[] = [];
  let nextKey = 0;
  keys.forEach((key, row) => {
    if (key >= nextKey) {
      ranges.push({ start: row, end: row });
      nextKey = key - (key % span) + span;
    }
    ranges.at(-1)!.end++;
  });
  return ranges;
}

/** Gives each postcode an area name, and sums up each district. */
export function assemblePostcodes({
  points,
  places,
}: {
  points: PostcodePoints;
  places: PlaceRecord[];
}): NamedPostcodes {
  const namingPlaces = places.filter(({ pull }) => pull > 0);
  const areaNames = namingPlaces.map(({ label }) => label);
  const areas = namePostcodes({ points, places: namingPlaces });
  const districts = splitRows(points.keys, KEYS_PER_DISTRICT).map(
    ({ start, end }): DistrictRecord => ({
      district: keyToDistrict(points.keys[start]!),
      areaName: areaNames[findCommonest(areas.subarray(start, end))]!,
      nation:
        nationSchema.options[
          findCommonest(points.nations.subarray(start, end))
        ]!,
      ...measureRows(points, { start, end }),
    }),
  );
  return { ...points, areas, areaNames, districts };
}

/** By area name, the box that holds every ad that can be given that name. */
export function measureAreas({
  lats,
  lngs,
  areas,
  areaNames,
}: NamedPostcodes): Map<string, Bbox> {
  const boxes = areaNames.map(emptyBbox);
  areas.forEach((area, row) => growBbox(boxes[area]!, lats[row]!, lngs[row]!));
  return new Map(
    boxes.flatMap((bbox, area) =>
      Number.isFinite(bbox[0])
        ? [[areaNames[area]!, allowForOffset(bbox)]]
        : [],
    ),
  );
}
